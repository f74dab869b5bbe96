<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#0A3D62">
    <title>{% block title required %}{% endblock %} · Ikemori</title>
    <meta name="description" content="{% block description %}{{ t('pages:tagline') }}{% endblock %}">
    <meta property="og:site_name" content="Ikemori">
    <meta property="og:type" content="website">
    <meta property="og:title" content="{{ self.title() }}">
    <meta property="og:description" content="{{ self.description() }}">
    <meta property="og:url" content="{{ public_url }}{{ request.path }}">
    <meta property="og:image" content="{{ public_url }}{% block preview_image_path %}{{ url_for('pages.static', filename='app-mark.png') }}{% endblock %}">
    <meta name="twitter:card" content="summary_large_image">
    <link rel="icon" href="{{ url_for('pages.static', filename='app-mark.svg') }}">
    <link rel="apple-touch-icon" href="{{ url_for('pages.static', filename='app-mark.png') }}">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='pages.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="page-header">
      <div class="container">
        <p class="brand">
          <img src="{{ url_for('pages.static', filename='app-mark.svg') }}" alt="" width="32" height="32">
          Ikemori
        </p>
        {% block header %}{% endblock %}
      </div>
    </header>
    <main class="container">{% block content required %}{% endblock %}</main>
    <footer class="page-footer container">{{ t('pages:tagline') }}</footer>
  </body>
</html>
