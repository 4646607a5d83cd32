{% extends "base.html" %}
{% set words = texts.error_pages.get(error_code, texts.error_pages.other) %}
{% block title %}{{ words.title }}{% endblock %}
{# The links are relative to a top-level path, and this page can be shown at any path. #}
{% block language_link %}{% endblock %}
{% block page_links %}{% endblock %}
{% block content %}
<h1>{{ words.title }}</h1>
<p>{{ words.message }}</p>
{% endblock %}
