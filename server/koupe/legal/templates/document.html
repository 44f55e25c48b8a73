{% extends "base.html" %}
{% block main %}
<h1>{{ page.title }}</h1>
<p class="lead">{{ page.lead }}</p>
<section class="card operator">
  <h2>{{ content.operator_heading }}</h2>
  <address>
    <strong>{{ operator_name }}</strong>
    <span>{{ operator_address }}</span>
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
  </address>
</section>
{% for section in page.sections %}
{% include "section.html" %}
{% endfor %}
{% endblock %}
