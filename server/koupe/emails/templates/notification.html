{# Mail programs support only tables and inline styles. The colours are those of src/theme/tokens.ts. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ text.title }}</title>
</head>
<body style="margin: 0; background: #F5F7FA;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #F5F7FA;">
  <tr>
    <td align="center" style="padding: 24px 16px;">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 560px; font: 15px/22px Manrope, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; color: #111827; text-align: left;">
        <tr>
          <td style="padding: 0 4px 16px; font-size: 26px; line-height: 34px; font-weight: 800; color: #173D62;">
            <span style="border-bottom: 4px solid #FACC15;">Koupé</span>
          </td>
        </tr>
        <tr>
          <td style="padding: 20px; background: #FFFFFF; border: 1px solid #E2E8F0; border-radius: 14px;">
            <h1 style="margin: 0 0 12px; font-size: 20px; line-height: 28px; font-weight: 800;">{{ text.title }}</h1>
            {% if has_body %}
            {% for line in text.body.splitlines() %}
            <p style="margin: 0 0 12px; word-break: break-word;">{{ line }}</p>
            {% endfor %}
            {% endif %}
            {% if appointment %}
            <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
              <tr>
                <td style="padding: 18px; background: #173D62; border-radius: 14px; color: #C9D6E4;">
                  <div style="font-size: 20px; line-height: 28px; font-weight: 800; color: #FFFFFF;{{ ' text-decoration: line-through;' if appointment.is_cancelled else '' }}">
                    {{ appointment.date }}<br>{{ appointment.time_range }}
                  </div>
                  {% if appointment.time_zone %}
                  <div style="font-size: 13px;">{{ appointment.time_zone }}</div>
                  {% endif %}
                  <div style="padding-top: 8px;">{{ appointment.terms }}<br>{{ appointment.locality }}</div>
                </td>
              </tr>
            </table>
            <p style="margin: 16px 0 12px; color: #555F6D;">{{ appointment.note }}</p>
            {% endif %}
            <p style="margin: 0; font-weight: 700;">{{ signature }}</p>
          </td>
        </tr>
        <tr>
          <td style="padding: 16px 4px 0; font-size: 12px; line-height: 17px; color: #555F6D;">{{ operator_name }} · {{ operator_address }}</td>
        </tr>
      </table>
    </td>
  </tr>
</table>
</body>
</html>
