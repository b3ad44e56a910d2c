# Build with the file that `npm pack` makes beside this one, renamed to corporate-car.tgz.
FROM node:24-bookworm-slim
COPY corporate-car.tgz /tmp/
RUN npm install --global --ignore-scripts /tmp/corporate-car.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["corporate-car"]
CMD ["serve"]
