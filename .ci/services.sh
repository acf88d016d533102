# Installs and starts the programs that the tests need. Sourced by .ci/run.

run_as_root() {
  if [ "$(id -u)" -eq 0 ]; then "$@"; else sudo "$@"; fi
}

install_missing_packages() {
  local packages=()
  command -v chromium >/dev/null || packages+=(chromium)
  command -v redis-server >/dev/null || packages+=(redis-server)
  command -v pg_createcluster >/dev/null || packages+=(postgresql)
  if [ "${#packages[@]}" -gt 0 ]; then
    run_as_root apt-get update -qq
    run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${packages[@]}"
  fi
}

# Starts a cluster of its own, because a new system cluster accepts no TCP login.
start_postgres() {
  local port=54329 version
  version=$(ls /usr/lib/postgresql | sort -n | tail -n 1)
  if [ ! -d "/etc/postgresql/$version/koyoi_ci" ]; then
    run_as_root pg_createcluster "$version" koyoi_ci --port "$port" --locale C.UTF-8 -- --auth trust
  fi
  pg_isready -q -h localhost -p "$port" || run_as_root pg_ctlcluster "$version" koyoi_ci start
  export DATABASE_URL="postgres://postgres@localhost:$port/koyoi_dev?sslmode=disable"
}

# A service that DATABASE_URL or REDIS_URL names is the caller's to start.
start_missing_services() {
  if [ -z "${DATABASE_URL:-}" ] && ! psql -w -h localhost -U postgres -c 'SELECT 1' >/dev/null 2>&1; then
    start_postgres
  fi
  if [ -z "${REDIS_URL:-}" ] && ! redis-cli ping >/dev/null 2>&1; then
    redis-server --daemonize yes --bind 127.0.0.1 --save "" --dir /tmp
  fi
}
