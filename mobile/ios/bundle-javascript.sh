#!/bin/bash
# The "Bundle React Native code and images" build phase. CocoaPods defines REACT_NATIVE_PATH.
set -e

# Expo's development runtime throws when its bundle was not served by Metro.
if [[ "$CONFIGURATION" == *Debug* ]]; then
  export SKIP_BUNDLING=1
fi

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
