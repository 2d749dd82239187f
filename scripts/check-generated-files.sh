#!/usr/bin/env bash
# Fails if the API types differ from openapi.json, or if the SQLite schema lacks a migration.
set -euo pipefail
cd "$(dirname "$0")/../apps/mobile"

temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT

npm run --silent generate-api -- --output "$temporary_directory/api" >/dev/null
if ! diff -r "$temporary_directory/api" src/data/api/generated; then
  echo 'The API types are outdated. Run: npm run generate-api -w @repless/mobile' >&2
  exit 1
fi

cp -R src/data/local/migrations "$temporary_directory"
npm run --silent generate-migration >/dev/null
if ! diff -r "$temporary_directory/migrations" src/data/local/migrations; then
  echo 'schema.ts had no migration, so one has been generated. Review and commit it.' >&2
  exit 1
fi
