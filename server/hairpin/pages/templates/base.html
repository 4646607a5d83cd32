<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{{ texts.pages[page] }}{% endblock %} · Hairpin</title>
    <style>
      {% include "style.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg width="40" height="40" viewBox="0 0 48 48" aria-hidden="true">
        <rect x=".5" y=".5" width="47" height="47" rx="12" fill="#2b2741" stroke="#9184d9" />
        <path d="M13 37h17a6 6 0 0 0 0-12H19a6 6 0 0 1 0-12h10" fill="none" stroke="#d2cefd" stroke-width="3.6" stroke-linecap="round" />
        <circle cx="35.5" cy="13" r="2.6" fill="#9184d9" />
      </svg>
      <strong>Hairpin</strong>
      {% block language_link %}
      <a href="?language={{ texts.other_language.code }}" lang="{{ texts.other_language.code }}">{{ texts.other_language.name }}</a>
      {% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      {% block page_links %}
      <nav>
        {% for path, title in texts.pages.items() %}
        <a href="{{ path }}?language={{ language }}">{{ title }}</a>
        {% endfor %}
      </nav>
      {% endblock %}
      <p>{{ operator_name }} · {{ operator_contact }}</p>
    </footer>
  </body>
</html>
