{% set paths = {
  "terms": "/legal/terms",
  "privacy": "/legal/privacy",
  "contact": "/legal/contact",
  "deletion": "/account/delete",
} %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ page.title }} · Koupé</title>
    {# The Content-Security-Policy holds the hash of this element's exact text. #}
    <style>{{ stylesheet | safe }}</style>
  </head>
  <body>
    <header>
      <span class="wordmark">Koupé</span>
      <nav class="languages" aria-label="{{ content.language_label }}">
        {% for code, name in language_names.items() %}
        <a href="{{ paths[page_name] }}?language={{ code }}" lang="{{ code }}" aria-label="{{ name }}"
          aria-current="{{ (code == language) | lower }}">{{ code | upper }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>
      {% block main %}{% endblock %}
    </main>
    <footer>
      <nav>
        {% for name, path in paths.items() if name != page_name %}
        <a href="{{ path }}?language={{ language }}">{{ content[name].title }}</a>
        {% endfor %}
      </nav>
    </footer>
  </body>
</html>
