<!doctype html>
{# Styles are inline because many mail clients discard style sheets. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Order #{{ order_number }}</title>
  </head>
  <body style="margin: 0; background: #ffffff; color: #0f131c">
    <div style="max-width: 480px; margin: 0 auto; padding: 32px 20px;
                font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <h1 style="margin: 0 0 20px; font-size: 22px; line-height: 1.25">{{ company.name }}</h1>
      <p>Hello {{ customer_name }},</p>
      <p>Thank you for your order. Your copy is attached as a PDF.</p>
      <table width="100%" cellpadding="4"
             style="margin: 24px 0; padding: 12px; border-radius: 14px; background: #f4f6fb">
        <tr>
          <td style="color: #5a6072">Order</td>
          <td align="right">#{{ order_number }}</td>
        </tr>
        {% if delivered_at %}
        <tr>
          <td style="color: #5a6072">Delivered</td>
          <td align="right">{{ delivered_at }}</td>
        </tr>
        {% endif %}
        <tr style="font-weight: bold">
          <td>Total</td>
          <td align="right" style="color: #005ce6">{{ total }}</td>
        </tr>
      </table>
      <p style="color: #5a6072; font-size: 14px">
        Questions? Reply to this email or call
        <span style="white-space: nowrap">{{ company.phone }}</span>.
      </p>
    </div>
  </body>
</html>
