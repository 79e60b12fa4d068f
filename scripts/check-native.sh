#!/usr/bin/env bash
# Runs the steps of a release build that need neither Xcode nor the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p build
npx react-native config >build/autolinking.json

for platform in android ios; do
  output_directory="build/$platform"
  mkdir -p "$output_directory"
  npx react-native codegen --platform "$platform" --outputPath "$output_directory/codegen" >"$output_directory/codegen.log"
  # A release build skips minification and moves debug information to a source map, as here.
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$output_directory/index.bundle" --sourcemap-output "$output_directory/index.bundle.map" \
    --assets-dest "$output_directory"
  "$hermesc" -O -w -emit-binary -output-source-map -out "$output_directory/index.hbc" "$output_directory/index.bundle"
  node scripts/launchBundle.mjs "$platform"
done

node scripts/verifyNativeOutput.mjs
