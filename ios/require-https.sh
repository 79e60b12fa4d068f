#!/bin/sh
# A build phase: a Release build must use HTTPS, and loses the exception for local addresses.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -Eq "^API_URL=[\"']?https://" "$SRCROOT/../.env.production"; then
  echo "error: API_URL in .env.production must start with https://"
  exit 1
fi
/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
