{% from "icons.html" import render_icon %}
{% set live = page.live %}

<section class="live-card" aria-label="Live location">
  <div class="location-age">
    <p class="badge success">Live</p>
    <p>Updated {{ live.age }}</p>
  </div>

  <div class="figures">
    {% if live.distance %}
    <p><strong>{{ live.distance }}</strong> away{% if live.is_approximate %} (approx.){% endif %}</p>
    {% endif %}
    {% if live.preceding_stop_count == 0 %}
    <p><strong>Next</strong> stop is yours</p>
    {% elif live.preceding_stop_count == 1 %}
    <p><strong>1 stop</strong> before yours</p>
    {% else %}
    <p><strong>{{ live.preceding_stop_count }} stops</strong> before yours</p>
    {% endif %}
  </div>

  <a id="map-link" class="button primary" href="{{ map_url }}" rel="noreferrer">
    {{ render_icon("pin") }} See truck on map
  </a>
  {% if live.is_approximate %}
  <p class="footnote">For other customers’ privacy, the location is approximate for now.</p>
  {% endif %}
</section>
