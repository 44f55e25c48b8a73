# For gorush 1.23.
core:
  enabled: true
  # gorush has no authentication, so it listens on loopback only.
  address: 127.0.0.1
  port: '8088'
  max_notification: 100
  # A worker waits for one provider response at a time. With the default of one worker a CPU, a
  # batch exceeds the server's timeout and is sent again.
  worker_num: 100
  # Only in this mode does a response report failures and dead tokens.
  sync: true
  mode: release

api:
  push_uri: /api/push

queue:
  engine: local

android:
  enabled: true
  key_path: /etc/gorush/firebase-service-account.json

ios:
  enabled: true
  key_path: /etc/gorush/apns.p8
  key_type: p8
  key_id: APNS_KEY_ID
  team_id: APPLE_TEAM_ID
  production: true

log:
  access_level: error
  # The server matches a failure by its notif_id, so it needs no token from the logs.
  hide_token: true
  hide_messages: true
