{% extends "base.html" %}
{% block title %}{{ t("market:invitationTitle") }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
  <section class="card empty-state">
    <img src="{{ url_for('pages.static', filename='app-mark.svg') }}" alt="" width="96" height="96">
    <h1>{{ t("market:invitationTitle") }}</h1>
    <p class="secondary">{{ t("market:invitationText") }}</p>
    <a class="button" href="ikemori://transfers">{{ t("pages:openInApp") }}</a>
  </section>
{% endblock %}
