# shellcheck shell=bash
# What scripts/test runs. The check called NAME is the function check_NAME.

# Prints the project's files that match, whether or not they are committed yet.
project_files() {
  git ls-files --cached --others --exclude-standard -- "$@" | while read -r file; do
    if [[ -f $file ]]; then echo "$file"; fi
  done
}

check_eslint() { eslint --max-warnings 0 .; }

check_prettier() { prettier --check .; }

check_types() { tsc --noEmit; }

check_format() {
  project_files '*.cpp' '*.h' '*.mm' | xargs "$LINTER_BIN/clang-format" --dry-run --Werror
}

# The phones' own C++ needs their SDKs' headers, so CMake does not know it and it is left out.
check_tidy() {
  configure_core lint
  cmake "$BUILD_DIR/lint" >/dev/null
  project_files 'modules/audio-engine/'{cpp,tests}'/*.cpp' 'bench/*.cpp' ':!*/jni/*' |
    xargs -n 4 -P "$JOBS" "$LINTER_BIN/clang-tidy" -p "$BUILD_DIR/lint" --quiet 2>&1 |
    sed '/^[0-9]* warnings* generated/d'
  project_files 'modules/audio-engine/web/*.cpp' | xargs -I{} "$LINTER_BIN/clang-tidy" --quiet {} \
    -- -std=c++20 --target=wasm32-wasi -msimd128 -fno-exceptions -Imodules/audio-engine/cpp
}

check_shell() {
  project_files scripts .ci bench | xargs grep -lE '^#!.*bash|^# shellcheck' | xargs shellcheck
}

check_cpp() {
  scripts/build-engine
  scripts/test-engine release
}

check_asan() { scripts/test-engine asan; }

check_tsan() { scripts/test-engine tsan; }

check_aarch64() { scripts/test-engine aarch64; }

check_jest() { jest --ci --maxWorkers="$JOBS"; }

check_phones() { scripts/check-phones; }

# These catch imports that only the web accepts. They are not run, so they need no minifying.
check_bundles() {
  expo export --platform ios --platform android --no-bytecode --no-minify --max-workers "$JOBS" \
    --output-dir build/phone-bundles
}

check_web() { scripts/package; }

check_e2e() { playwright test; }
