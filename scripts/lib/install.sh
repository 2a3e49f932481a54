# shellcheck shell=bash
# Installs what is missing: with apt on Debian and Ubuntu, with Homebrew on macOS.

have() { command -v "$1" >/dev/null; }

compiles() { echo "#include <$1>" | clang++ "${@:2}" -fsyntax-only -x c++ -; }

as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

# Reads rows of "tool | test for it | apt packages | Homebrew formulae" and prints those not met.
missing_tools() {
  local name probe rest
  while IFS='|' read -r name probe rest; do
    (eval "$probe") </dev/null &>/dev/null || echo "$name|$probe|$rest"
  done
}

# Installs the rows on standard input that are not met, then names any that still are not.
need() {
  local missing packages
  missing=$(missing_tools)
  [[ -n $missing ]] || return 0

  read -ra packages <<<"$(cut -d'|' -f"$(have apt-get && echo 3 || echo 4)" <<<"$missing" | xargs)"
  echo "Installing ${packages[*]}"
  if have apt-get; then
    [[ -n ${apt_is_fresh:-} ]] || as_root apt-get update -qq || true
    apt_is_fresh=1
    as_root env DEBIAN_FRONTEND=noninteractive \
      apt-get install -y -qq --no-install-recommends "${packages[@]}" >/dev/null || true
  elif have brew; then
    brew install "${packages[@]}" || true
  fi

  missing=$(missing_tools <<<"$missing")
  [[ -z $missing ]] || fail 'Could not install these. Install them, then run this again:' \
    "$(awk -F' *[|] *' '{ print "  " $1 " (apt: " $3 "; Homebrew: " $4 ")" }' <<<"$missing")"
}

need_node_packages() {
  node -e 'const [major, minor] = process.versions.node.split(".").map(Number)
    process.exit(major > 20 || (major === 20 && minor >= 19) ? 0 : 1)' ||
    fail 'This needs Node.js 20.19 or later: https://nodejs.org'

  local installed=node_modules/.yarn-state.yml
  [[ $installed -nt yarn.lock && $installed -nt package.json ]] && return
  if have corepack; then
    corepack yarn install --immutable
  else
    npx --yes corepack@0.34 yarn install --immutable
  fi
  touch "$installed"
}

need_compiler() {
  need <<'TOOLS'
Clang   | test -x "$LLVM_BIN/clang++" | clang-19    | llvm
CMake   | have cmake                  | cmake       | cmake
Ninja   | have ninja                  | ninja-build | ninja
doctest | test -d "$PREFIX/include/doctest" | doctest-dev | doctest
TOOLS
  need_node_packages
}

need_wasm_compiler() {
  need_compiler
  need <<'TOOLS'
wasm-ld | have wasm-ld | lld-19 | lld
C++ for WebAssembly | compiles vector --target=wasm32-wasi && test -f "$(clang --target=wasm32-wasi -print-libgcc-file-name)" | wasi-libc libc++-19-dev-wasm32 libc++abi-19-dev-wasm32 libclang-rt-19-dev-wasm32 | wasi-libc wasi-runtimes
TOOLS
}

need_audio_libraries() {
  need <<'TOOLS'
libsndfile    | test -f "$PREFIX/include/sndfile.h"          | libsndfile1-dev    | libsndfile
SpeexDSP      | test -f "$PREFIX/include/speex/speex_echo.h" | libspeexdsp-dev    | speexdsp
nlohmann/json | test -f "$PREFIX/include/nlohmann/json.hpp"  | nlohmann-json3-dev | nlohmann-json
TOOLS
}

need_sanitizers() {
  need <<'TOOLS'
Sanitizers | compiles sanitizer/asan_interface.h | libclang-rt-19-dev llvm-19 | llvm
TOOLS
}

need_aarch64_emulator() {
  need <<'TOOLS'
C++ for aarch64 | compiles vector --target=aarch64-linux-gnu | g++-aarch64-linux-gnu | -
lld             | have ld.lld                                | lld-19                | lld
QEMU            | have qemu-aarch64                          | qemu-user             | -
TOOLS
}

need_linters() {
  need <<'TOOLS'
clang-format | test -x "$LINTER_BIN/clang-format" | clang-format-19 | llvm@19
clang-tidy   | test -x "$LINTER_BIN/clang-tidy"   | clang-tidy-19   | llvm@19
ShellCheck   | have shellcheck                    | shellcheck      | shellcheck
TOOLS
}

need_jdk() {
  need <<'TOOLS'
JDK | javac -version | default-jdk-headless | openjdk
TOOLS
}

need_browser() {
  need <<'TOOLS'
flac   | have flac    | flac    | flac
Python | have python3 | python3 | python
TOOLS
  # Ubuntu packages Chromium only as a snap, so there and on macOS Playwright fetches its own.
  if have chromium || grep -qsx ID=debian /etc/os-release; then
    need <<<'Chromium | have chromium | chromium | -'
  elif [[ ! -x $(node -p 'require("playwright-core").chromium.executablePath()') ]]; then
    playwright install --with-deps --no-shell chromium ||
      fail 'Could not install Chromium. Run: npx playwright install --with-deps chromium'
  fi
}
