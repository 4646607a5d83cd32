{% extends "base.html" %}
{% block content %}
{% set words = texts.deletion %}
{% set url = "account-deletion?language=" ~ language %}
{% if step == "done" %}
<h1>{{ words.done_title }}</h1>
<p>{{ words.done_message }}</p>
{% else %}
<h1>{{ words.title }}</h1>
<p>{{ words.introduction }}</p>
<section class="card">
  {% for effect in words.effects %}
  <h2>{{ effect.heading }}</h2>
  <p>{{ effect.body }}</p>
  {% endfor %}
</section>

<form id="form" class="card" method="post" action="{{ url }}#form">
  <input type="hidden" name="step" value="{{ step }}" />
  {% if has_sms_gateway %}
  <nav class="segments">
    <a href="{{ url }}#form" aria-current="{{ (step == 'email') | lower }}">{{ words.email }}</a>
    <a href="{{ url }}&amp;step=phone#form" aria-current="{{ (step != 'email') | lower }}">{{ words.phone }}</a>
  </nav>
  {% endif %}

  {% if step == "email" %}
  <label>{{ words.email }}<input name="email" type="email" autocomplete="username" value="{{ form.email }}" required /></label>
  <label>{{ words.password }}<input name="password" type="password" autocomplete="current-password" required /></label>
  {% elif step == "phone" %}
  <label>{{ words.phone_number }}<input name="phone_number" type="tel" autocomplete="tel" placeholder="010-1234-5678" value="{{ form.phone_number }}" required /></label>
  {% else %}
  <input type="hidden" name="phone_number" value="{{ form.phone_number }}" />
  <p>{{ words.code_sent }} <strong>{{ form.phone_number }}</strong></p>
  <label>{{ words.code }}<input name="code" inputmode="numeric" autocomplete="one-time-code" required /></label>
  {% endif %}

  {% if error_code %}
  <p class="error" role="alert">{{ texts.errors.get(error_code, texts.errors.other) }}</p>
  {% endif %}

  {% if step == "phone" %}
  <button>{{ words.send_code }}</button>
  {% else %}
  <label class="checkbox"><input type="checkbox" name="deletes_posts" {{ "checked" if form.deletes_posts }} />{{ words.deletes_posts }}</label>
  <label class="checkbox"><input type="checkbox" required />{{ words.acknowledgement }}</label>
  <button class="danger">{{ words.submit }}</button>
  {% endif %}
  {% if step == "code" %}
  <a href="{{ url }}&amp;step=phone#form">{{ words.resend_code }}</a>
  {% endif %}
</form>
{% endif %}
{% endblock %}
