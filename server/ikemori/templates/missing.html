{% extends "base.html" %}
{% block title %}{{ t(title_key) }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
  <section class="card empty-state">
    <img src="{{ url_for('pages.static', filename='app-mark.svg') }}" alt="" width="96" height="96">
    <h1>{{ t(title_key) }}</h1>
    <p class="secondary">{{ t(text_key) }}</p>
  </section>
{% endblock %}
