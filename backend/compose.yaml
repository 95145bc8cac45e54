# PostgreSQL and one server on 127.0.0.1:4000, for a TLS proxy on the same host.
name: stepwell

services:
  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: stepwell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?must be set in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'stepwell']
      interval: 5s
      retries: 12

  server:
    build: .
    restart: unless-stopped
    # Longer than SHUTDOWN_DELAY_SECONDS plus SHUTDOWN_TIMEOUT_SECONDS.
    stop_grace_period: 70s
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://stepwell:${POSTGRES_PASSWORD}@database:5432/stepwell
      MEDIA_DIRECTORY: /var/lib/stepwell/media
      PORT: 4000
      TRUST_PROXY: ${TRUST_PROXY:-1}
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    ports:
      - 127.0.0.1:4000:4000
      - 127.0.0.1:9464:9464
    volumes:
      - media:/var/lib/stepwell/media
    logging:
      driver: local

volumes:
  database:
  media:
