{% extends "base.html" %}
{% set listing_count = t("market:listingCount", count=storefront.listing_count) %}

{% block title %}{{ get_public_name(storefront) }}{% endblock %}
{% block description %}{{ listing_count }}{% endblock %}
{% block preview_image_path -%}
  {% if page.listings %}{{ page.listings[0].thumbnail_url or get_artwork_path(page.listings[0].variety) }}{% else %}{{ super() }}{% endif %}
{%- endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('pages.static', filename='market.css') }}">{% endblock %}

{% block header %}
  <p class="overline">{{ t("market:storefront") }}</p>
  <h1>{{ get_public_name(storefront) }}</h1>
  <p class="secondary">{{ listing_count }}</p>
{% endblock %}

{% block content %}
  {% if page.listings %}
    <ul class="card-grid">
      {% for listing in page.listings %}
        <li>
          <a class="card" href="{{ url_for('.show_listing', listing_id=listing.id) }}">
            <img class="photo" src="{{ listing.thumbnail_url or get_artwork_path(listing.variety) }}" alt="" loading="lazy">
            <div class="card-body">
              <p class="spread">
                <strong>{{ format_price(listing.price, listing.currency) }}</strong>
                {% if listing.length_cm %}<span>{{ format_length(listing.length_cm) }}</span>{% endif %}
              </p>
              <p>{{ get_variety_name(listing.variety) }}</p>
              <p class="secondary">{{ listing.town }}, {{ listing.country }}</p>
            </div>
          </a>
        </li>
      {% endfor %}
    </ul>
    {% if page.next_cursor %}
      <a class="next-page" href="{{ url_for('.show_storefront', slug=storefront.slug, cursor=page.next_cursor) }}">{{ t("market:moreKoi") }}</a>
    {% endif %}
  {% else %}
    <section class="card empty-state">
      <h2>{{ t("market:storefrontEmptyTitle") }}</h2>
      <p class="secondary">{{ t("market:storefrontEmptyText") }}</p>
    </section>
  {% endif %}
  <a class="button" href="ikemori://storefronts/{{ storefront.slug }}">{{ t("pages:openInApp") }}</a>
{% endblock %}
