# Sourced by .ci/run.

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

has_command() {
  command -v "$1" >/dev/null
}

install_missing_packages() {
  local packages=()
  [[ -n ${CHROMIUM_PATH:-} ]] || has_command chromium || packages+=(chromium)
  [[ -e /usr/share/fonts/opentype/noto/NotoSansCJK-Regular.ttc ]] || packages+=(fonts-noto-cjk)
  [[ -n $(find_postgresql_bin_directory) ]] || packages+=(postgresql)
  # better-sqlite3 compiles with node-gyp when no prebuilt binary can be downloaded.
  has_command python3 || packages+=(python3)
  has_command make || packages+=(make)
  has_command g++ || packages+=(g++)
  ((${#packages[@]} > 0)) || return 0

  run_as_root apt-get update
  run_as_root env DEBIAN_FRONTEND=noninteractive \
    apt-get install --yes --no-install-recommends "${packages[@]}"
}
