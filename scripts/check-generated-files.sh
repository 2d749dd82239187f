#!/usr/bin/env bash
# Regenerates the SQLite migrations and the API types, and fails if that changed anything.
set -euo pipefail
cd "$(dirname "$0")/.."

generated_directories=(apps/mobile/src/data/local/migrations apps/mobile/src/data/api/generated)
snapshot_directory=$(mktemp -d)
trap 'rm -rf "$snapshot_directory"' EXIT
cp -R "${generated_directories[@]}" "$snapshot_directory"

npm run --silent generate-migration -w @repless/mobile >/dev/null
npm run --silent generate-api -w @repless/mobile >/dev/null

for directory in "${generated_directories[@]}"; do
  if ! diff -r "$snapshot_directory/$(basename "$directory")" "$directory"; then
    echo "$directory was outdated and has been regenerated. Commit it." >&2
    exit 1
  fi
done
