{% extends "base.html" %}
{% set image_path = url_for('.send_card_image', code=card.code) %}
{% block title %}{{ card.name }}{% endblock %}
{% block description %}{{ variety_name }}{% if length %} · {{ length }} cm{% endif %}{% endblock %}
{% block preview_image_path %}{{ image_path }}{% endblock %}
{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="{{ url_for('pages.static', filename='studio_card.css') }}">
{% endblock %}
{% block content %}
  <article class="card studio-card">
    <figure>
      <img class="photo" src="{{ image_path }}" alt="{{ card.name }}, {{ variety_name }}">
      <figcaption class="overline">
        {% if card.is_illustration %}<span>{{ t('studio:illustration') }}</span>{% endif %}
        <span>{{ t('studio:number', code=card.code) }}</span>
      </figcaption>
    </figure>
    <div class="studio-card-details">
      <div>
        <h1>{{ card.name }}</h1>
        <p class="secondary">
          {{ variety_name }}{% if card.sex != "unknown" %} · {{ t('studio:sex_' ~ card.sex) }}{% endif %}
        </p>
        <dl class="facts">
          {% if length %}
            <div><dt class="overline">{{ t('studio:length') }}</dt><dd>{{ length }} cm</dd></div>
          {% endif %}
          {% if card.birth_year %}
            <div><dt class="overline">{{ t('studio:born') }}</dt><dd>{{ card.birth_year }}</dd></div>
          {% endif %}
        </dl>
      </div>
      <img class="qr-code" src="{{ url_for('.send_qr_code', code=card.code) }}" alt="{{ t('studio:qrCode') }}" width="112" height="112">
    </div>
  </article>
  <a class="button" href="ikemori://cards/{{ card.code }}">{{ t('pages:openInApp') }}</a>
{% endblock %}
