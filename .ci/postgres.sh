# Starts a throwaway PostgreSQL on loopback, sets POSTGRES_URL, and stops it when the shell exits.

if ! compgen -G '/usr/lib/postgresql/*/bin/initdb' > /dev/null; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi
pg_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
pg_data=$(mktemp -d)
pg_port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
pg() { if [ "$(id -u)" = 0 ]; then (cd / && runuser -u nobody -- "$pg_bin/$1" "${@:2}"); else "$pg_bin/$1" "${@:2}"; fi; }
[ "$(id -u)" != 0 ] || chown nobody "$pg_data"

pg initdb -D "$pg_data" -U postgres -A trust -E UTF8 --locale=C.UTF-8 > /dev/null
trap 'pg pg_ctl -D "$pg_data" -m immediate stop; rm -rf "$pg_data"' EXIT
pg pg_ctl -D "$pg_data" -l "$pg_data/log" -w start \
  -o "-p $pg_port -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=200"

POSTGRES_URL=postgres://postgres@127.0.0.1:$pg_port/postgres
