{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% set status = {
  "unscheduled": {
    "title": "We’re scheduling your delivery",
    "detail": "Your order isn’t on a route right now. Call us if you’d like to arrange a time.",
    "icon": "box", "tone": "waiting", "step_index": 0,
  },
  "ready": {
    "title": "Your order is ready",
    "detail": "It’s waiting to go on the truck.",
    "icon": "box", "tone": "waiting", "step_index": 0,
  },
  "on_truck": {
    "title": "Your order is on the truck",
    "detail": "It’s loaded and out for delivery.",
    "icon": "truck", "tone": "active", "step_index": 1,
  },
  "on_the_way": {
    "title": page.live.driver_first_name ~ " is on the way" if page.live else "Your order is on the way",
    "detail": none if page.live else "The truck’s live location isn’t available right now.",
    "icon": "truck", "tone": "active", "step_index": 2,
  },
  "delivered": {
    "title": "Your order was delivered",
    "detail": "Thank you for shopping with us.",
    "icon": "check", "tone": "success", "step_index": 3,
  },
  "undeliverable": {
    "title": "We couldn’t deliver your order",
    "detail": "Please call us to arrange another time.",
    "icon": "alert", "tone": "failure", "step_index": 3,
  },
}[page.stage] %}
{% set is_undeliverable = page.stage == "undeliverable" %}
{% set steps = ["Ready", "On truck", "En route", "Missed" if is_undeliverable else "Delivered"] %}

{% block title %}Your delivery from {{ page.company_name }}{% endblock %}

{% block head %}
{% if not page.is_finished %}
<script type="module" nonce="{{ nonce }}">{% include "refresh.js" %}</script>
<noscript><meta http-equiv="refresh" content="30"></noscript>
{% endif %}
{% endblock %}

{% block body %}
<main {% if not page.is_finished %}data-refresh{% endif %}>
  <header>
    <p class="company">{{ page.company_name }}</p>
    <p class="badge waiting">#{{ page.order_number }}</p>
  </header>

  <section class="status">
    <div class="status-icon {{ status.tone }}">{{ render_icon(status.icon) }}</div>
    <h1>{{ status.title }}</h1>
    {% if page.finished_at %}<p class="time">{{ page.finished_at }}</p>{% endif %}
    {% if status.detail %}<p>{{ status.detail }}</p>{% endif %}
  </section>

  <ol class="progress {{ status.tone }}" aria-label="Delivery progress">
    {% for step in steps %}
    <li {% if loop.index0 <= status.step_index %}class="reached" {% endif %}
        {% if loop.index0 == status.step_index %}aria-current="step"{% endif %}>{{ step }}</li>
    {% endfor %}
  </ol>

  <p class="connection-notice" role="alert">
    Reconnecting… What you see may be out of date.
  </p>

  {% if page.live %}{% include "live_card.html" %}{% endif %}

  <footer>
    <p>Questions about your delivery?</p>
    <a id="call-link" class="button {% if is_undeliverable %}primary{% endif %}"
       href="tel:{{ page.company_dialable_phone }}">
      {{ render_icon("phone") }} Call {{ page.company_phone }}
    </a>
  </footer>
</main>
{% endblock %}
