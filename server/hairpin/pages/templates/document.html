{% extends "base.html" %}
{% block content %}
<h1>{{ document.title }}</h1>
<p>{{ texts.effective_date }} {{ document.version }}</p>
{% for section in document.sections %}
<h2>{{ loop.index }}. {{ section.heading }}</h2>
<p class="body">{{ section.body }}</p>
{% endfor %}
{% endblock %}
