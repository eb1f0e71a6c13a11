#!/usr/bin/env bash
# Regenerates .sqlx/ and openapi.json, after a change to a query, a migration or a route.
# With --check, it changes nothing and fails when .sqlx/ is stale; a test checks openapi.json.
# It needs sqlx-cli, and creates a temporary database on the server that DATABASE_URL names.
set -euo pipefail
cd "$(dirname "$0")/.."

server_url=${DATABASE_URL:-postgres://localhost}
DATABASE_URL=$(sed -E "s#^([a-z]+://[^/?]*)(/[^?]*)?#\1/runsheet_generate_$$#" <<<"$server_url")
export DATABASE_URL

trap 'sqlx database drop -y --force' EXIT
sqlx database setup >/dev/null

# Checks the dependencies offline first: `prepare` would run the query macros of apalis against
# this database. The crate itself fails here while .sqlx/ is stale.
cargo check --quiet 2>/dev/null || true
cargo sqlx prepare "$@"

if [ "${1:-}" != --check ]; then
  document=$(cargo run --quiet -- openapi)
  echo "$document" >openapi.json
fi
