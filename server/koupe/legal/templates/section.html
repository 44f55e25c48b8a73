<section class="card">
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.get("paragraphs", []) %}
  <p>{{ paragraph }}</p>
  {% endfor %}
  {% if "bullets" in section %}
  <ul>
    {% for bullet in section.bullets %}
    <li>{{ bullet }}</li>
    {% endfor %}
  </ul>
  {% endif %}
</section>
