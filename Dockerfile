# Debian rather than Alpine: the router's binaries need glibc.
ARG NODE_IMAGE=node:20-bookworm-slim

FROM ${NODE_IMAGE} AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM ${NODE_IMAGE}
WORKDIR /opt/ride-hailing
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --ignore-scripts /packed/ride-hailing-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
ENV PATH=/opt/ride-hailing/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["ride-hailing", "serve"]
