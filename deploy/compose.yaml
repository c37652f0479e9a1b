# Two nodes behind a proxy that gets its own certificate. The values come from a .env file beside this one.
name: ride-hailing

x-node: &node
  build: ..
  restart: unless-stopped
  stop_grace_period: 30s
  environment:
    DATABASE_URL: postgres://ride_hailing:${POSTGRES_PASSWORD:?}@postgres/ride_hailing
    REDIS_URL: redis://redis
    AUTH_SECRET: ${AUTH_SECRET:?}
    OPS_TOKEN: ${OPS_TOKEN:?}
    PUBLIC_URL: https://${DOMAIN:?}
    SMS_WEBHOOK_URL: ${SMS_WEBHOOK_URL:?}
    SMS_HOURLY_LIMIT: ${SMS_HOURLY_LIMIT:-}
    SMS_ON_ARRIVAL: ${SMS_ON_ARRIVAL:-}
    PUSH_WEBHOOK_URL: ${PUSH_WEBHOOK_URL:-}
    CARD_VAULT: ${CARD_VAULT:-}
    SENTRY_DSN: ${SENTRY_DSN:-}
    TRUST_PROXY: '1'
  volumes:
    # Shared, so that one import serves both nodes.
    - data:/data
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_healthy }

services:
  node1: *node
  node2: *node

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: ride_hailing
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username ride_hailing
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    # Nothing in it needs to outlive a restart.
    command: [redis-server, --save, '']
    healthcheck:
      test: redis-cli ping
      interval: 5s

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?}
      NODES: node1:3000 node2:3000
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on: [node1, node2]

volumes:
  data:
  postgres:
  certificates:
