#!/bin/sh
# Xcode build phase. Fails a Release build whose API_URL is not the HTTPS URL in .env.production.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

# react-native-config prefers the file named in /tmp/envfile, which another project may have left.
if [ -e /tmp/envfile ]; then
  echo "error: /tmp/envfile overrides ENVFILE=.env.production: delete it and build again" >&2
  exit 1
fi

api_url=$(sed -En 's/^(export +)?API_URL *= *//p' "$SRCROOT/../.env.production" | tail -n 1 | tr -d "\"'\r")

if ! printf '%s\n' "$api_url" | grep -Eq '^https://[^[:space:]/][^[:space:]]*$'; then
  echo "error: Invalid API_URL=\"$api_url\": set an https:// URL in .env.production" >&2
  exit 1
fi
