{% extends "base.html" %}
{% set variety = get_variety_name(listing.variety) %}
{% set price = format_price(listing.price, listing.currency) %}
{% set location = listing.town ~ ", " ~ get_country_name(listing.country) %}
{% set image_paths = listing.photo_urls or [get_artwork_path(listing.variety)] %}

{% block title %}{{ variety }}{% if listing.length_cm %}, {{ format_length(listing.length_cm) }}{% endif %} · {{ price }}{% endblock %}
{% block description %}{{ t("market:listingPreview", koi=listing.name, location=location) }}{% endblock %}
{% block preview_image_path %}{{ image_paths[0] }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('pages.static', filename='market.css') }}">{% endblock %}

{% block header %}
  <p class="overline">{{ t("market:forSale") }} · {{ variety }}</p>
  <h1>{{ listing.name }}</h1>
{% endblock %}

{% block content %}
  <div class="listing">
    <figure class="card">
      <div class="gallery" role="group" aria-label="{{ listing.name }}" tabindex="0">
        {% for image_path in image_paths %}
          <img class="photo" src="{{ image_path }}" alt="{{ listing.name }}, {{ variety }}"{% if not loop.first %} loading="lazy"{% endif %}>
        {% endfor %}
      </div>
      {% if not listing.photo_urls %}
        <figcaption class="card-body secondary">{{ t("market:illustration") }}</figcaption>
      {% endif %}
    </figure>

    <div class="stack">
      <section class="card card-body stack">
        <div>
          <p class="listing-price">
            {{ price }}
            {% if listing.is_reserved %}<span class="pill">{{ t("market:reserved") }}</span>{% endif %}
          </p>
          <p class="secondary">{{ location }}</p>
        </div>
        <dl class="facts">
          {% for label_key, value in [
            ("length", listing.length_cm and format_length(listing.length_cm)),
            ("sex", t("market:sex_" ~ listing.sex)),
            ("born", listing.birth_year),
            ("breeder", listing.breeder),
            ("mother", listing.mother and listing.mother.name),
            ("father", listing.father and listing.father.name),
          ] if value %}
            <div><dt class="overline">{{ t("market:" ~ label_key) }}</dt><dd>{{ value }}</dd></div>
          {% endfor %}
        </dl>
        {% if listing.description %}<p class="listing-description">{{ listing.description }}</p>{% endif %}
        <a class="button" href="ikemori://listings/{{ listing.id }}">{{ t("market:messageInApp") }}</a>
        <p class="secondary">{{ t("market:historyIncluded") }}</p>
      </section>

      {% if chart %}
        <section class="card card-body stack">
          <h2>{{ t("market:growth") }}</h2>
          <svg class="growth-chart" viewBox="-8 -8 316 124" aria-hidden="true">
            {% set line %}{% for x, y in chart.points %}{{ x }},{{ y }} {% endfor %}{% endset %}
            <polygon points="0,116 {{ line }} 300,116"/>
            <polyline points="{{ line }}"/>
            {% for x, y in chart.points %}<circle cx="{{ x }}" cy="{{ y }}" r="3.5"/>{% endfor %}
          </svg>
          <p class="spread">
            {% for measurement in (chart.first, chart.last) %}
              <span><strong>{{ format_length(measurement.length_cm) }}</strong> <span class="secondary">{{ format_month(measurement.date) }}</span></span>
            {% endfor %}
          </p>
        </section>
      {% endif %}

      <a class="card card-body spread" href="{{ url_for('.show_storefront', slug=listing.seller.slug) }}">
        <span>
          <span class="overline">{{ t("market:seller") }}</span><br>
          <strong>{{ get_public_name(listing.seller) }}</strong>
        </span>
        <span class="pill">{{ t("market:listingCount", count=listing.seller.listing_count) }}</span>
      </a>
    </div>
  </div>
{% endblock %}
