# Sourced by .ci/run. Manages a temporary PostgreSQL cluster for the server's tests.

cluster_directory=

# Prints the newest installed version's directory, or nothing. Debian keeps it off PATH.
find_postgresql_bin_directory() {
  { compgen -G '/usr/lib/postgresql/*/bin/initdb' || true; } |
    sort --version-sort | tail --lines 1 | xargs --no-run-if-empty dirname
}

# PostgreSQL refuses to run as root.
run_postgresql_program() {
  local command=(env --chdir "$cluster_directory" "$(find_postgresql_bin_directory)/$1" "${@:2}")
  if ((EUID == 0)); then runuser --user postgres -- "${command[@]}"; else "${command[@]}"; fi
}

find_free_port() {
  node --eval "
    const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
      process.stdout.write(String(server.address().port));
      server.close();
    });"
}

start_postgresql() {
  local port
  port=$(find_free_port)
  # TMPDIR may be unreadable for the postgres user.
  cluster_directory=$(mktemp --directory /tmp/tanafuda-postgresql.XXXXXX)
  if ((EUID == 0)); then chown postgres "$cluster_directory"; fi

  run_postgresql_program initdb --pgdata data --username postgres --auth trust \
    --encoding UTF8 --no-locale --no-sync >/dev/null
  run_postgresql_program pg_ctl start --pgdata data --wait --log server.log \
    --options "-h 127.0.0.1 -p $port -k $cluster_directory -c fsync=off"
  export TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
}

stop_postgresql() {
  [[ -n $cluster_directory ]] || return 0
  if [[ -e $cluster_directory/data/postmaster.pid ]]; then
    run_postgresql_program pg_ctl stop --pgdata data --mode immediate
  fi
  rm -rf "$cluster_directory"
}
