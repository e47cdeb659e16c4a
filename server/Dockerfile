FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY . .
RUN SQLX_OFFLINE=true cargo build --release --locked

FROM debian:bookworm-slim
RUN apt-get update && apt-get install -y --no-install-recommends ca-certificates && rm -rf /var/lib/apt/lists/*
COPY --from=build /source/target/release/etappe-server /usr/local/bin/
USER nobody
ENTRYPOINT ["etappe-server"]
CMD ["serve"]
