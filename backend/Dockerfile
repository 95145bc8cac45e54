FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src ./src
RUN npm run build && npm prune --omit=dev

FROM node:22-bookworm-slim
ENV NODE_ENV=production MEDIA_DIRECTORY=/var/lib/stepwell/media
WORKDIR /app
RUN install --directory --owner node --group node "$MEDIA_DIRECTORY"
COPY package.json ./
COPY migrations ./migrations
COPY --from=build /app/node_modules ./node_modules
COPY --from=build /app/dist ./dist
USER node
VOLUME /var/lib/stepwell/media
EXPOSE 4000
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT || 4000}/ready`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Node is the container's first process, so it receives SIGTERM.
CMD ["node", "--max-old-space-size=1024", "dist/server.js"]
