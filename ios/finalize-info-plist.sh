#!/bin/sh
# Xcode build phase. Edits the built app's Info.plist before code signing.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
app_version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$app_version" "$info_plist"
plutil -replace CFBundleVersion -string "$app_version" "$info_plist"

# Only a debug build uses cleartext HTTP, for Metro and the development server.
if [ "$CONFIGURATION" != Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$info_plist"
fi
