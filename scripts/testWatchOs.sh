#!/usr/bin/env bash
# Tests the Foundation-only Swift code, and checks the syntax of the files that need Apple's SDK.
set -euo pipefail

find targets/watch modules/watch-link/ios -name '*.swift' -exec swiftc -parse {} +
swift test --disable-swift-testing
