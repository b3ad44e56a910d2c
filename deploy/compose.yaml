# The server and PostgreSQL, reachable from this machine only. Put nginx.conf in front for TLS.
name: corporate-car
services:
  server:
    build: .
    # Every `up` builds again, so that a new package is never passed over.
    pull_policy: build
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    environment:
      DATABASE_URL: postgres://corporate_car@database/corporate_car
      PGPASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      TRUST_PROXY: '1'
    ports: ['127.0.0.1:3000:3000']
    volumes: ['files:/data']
    depends_on:
      database:
        condition: service_healthy
  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: corporate_car
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username corporate_car
      interval: 5s
      retries: 20
volumes:
  files:
  database:
