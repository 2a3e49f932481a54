# shellcheck shell=bash
# Sourced by every script: strict mode, the repository's root as working folder, tools on PATH.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/../.."

export COREPACK_ENABLE_DOWNLOAD_PROMPT=0
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_UNSTABLE_HEADLESS=1

if [[ $OSTYPE == darwin* ]]; then
  PREFIX=$(brew --prefix 2>/dev/null || echo /opt/homebrew)
  LLVM_BIN=$PREFIX/opt/llvm/bin
  LINTER_BIN=$PREFIX/opt/llvm@19/bin
  PATH=$PREFIX/opt/openjdk/bin:$PATH
else
  PREFIX=/usr
  LLVM_BIN=/usr/lib/llvm-19/bin
  LINTER_BIN=$LLVM_BIN
fi
export LINTER_BIN PATH=$LLVM_BIN:$PWD/node_modules/.bin:$PATH
export BUILD_DIR=${BUILD_DIR:-$PWD/build}
export JOBS=${JOBS:-$(node -p 'os.availableParallelism()')}
export CMAKE_BUILD_PARALLEL_LEVEL=${CMAKE_BUILD_PARALLEL_LEVEL:-$JOBS}

source scripts/lib/install.sh

fail() {
  printf '%s\n' "$@" >&2
  exit 1
}

# Configures a preset of modules/audio-engine/CMakePresets.json, unless that is already done.
configure_core() {
  [[ -f $BUILD_DIR/$1/build.ninja ]] ||
    cmake -S modules/audio-engine -B "$BUILD_DIR/$1" --preset "$1" --log-level=WARNING >/dev/null
}

# build_core PRESET TARGET...
build_core() {
  configure_core "$1"
  cmake --build "$BUILD_DIR/$1" --target "${@:2}" -- --quiet
}
