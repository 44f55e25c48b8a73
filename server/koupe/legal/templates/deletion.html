{% extends "base.html" %}

{% macro render_error() %}
{% if error_code %}
<p class="error" id="error" role="alert">{{ page.errors.get(error_code, page.errors.unexpected) }}</p>
{% endif %}
{% endmacro %}

{% block main %}
{% set error_attributes = {"aria-invalid": "true", "aria-describedby": "error"} if error_code else {} %}
{% if step == "done" %}
<h1>{{ page.done_title }}</h1>
<p class="card success" role="status">{{ page.done_text }}</p>
{% else %}
<h1>{{ page.title }}</h1>
{% if step == "email" %}
<p class="lead">{{ page.lead }}</p>
<form class="card" method="post" action="/account/delete?language={{ language }}">
  <label for="email">{{ page.email_label }}</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email"
    maxlength="254" required{{ error_attributes | xmlattr }}>
  {{ render_error() }}
  <button>{{ page.send_button }}</button>
</form>
{% else %}
<p class="lead">{{ page.code_lead }} <strong>{{ email }}</strong></p>
<form class="card" method="post" action="/account/delete/confirm?language={{ language }}">
  <input name="email" type="hidden" value="{{ email }}">
  <input name="challenge_id" type="hidden" value="{{ challenge_id }}">
  <label for="code">{{ page.code_label }}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code"
    maxlength="40" required{{ error_attributes | xmlattr }}>
  {{ render_error() }}
  <button class="destructive">{{ page.delete_button }}</button>
  <button class="plain" formaction="/account/delete?language={{ language }}" formnovalidate>
    {{ page.resend_button }}
  </button>
</form>
{% endif %}
{% for section in page.sections %}
{% include "section.html" %}
{% endfor %}
{% endif %}
{% endblock %}
