#!/bin/sh
# An Xcode build phase. Only a debug build may use cleartext, to reach Metro and a local server.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if ! printf '%s\n' "${FIRMHAND_API_URL:-}" | grep -Eq '^https://[^/:]+$'; then
  echo "error: FIRMHAND_API_URL must be https://<host> in a release build, but is '${FIRMHAND_API_URL:-}'"
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
