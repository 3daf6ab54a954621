# One Pegbar server behind Caddy, which gets and renews its certificate. See docs/hosting.md.
name: pegbar

services:
  pegbar:
    build: ..
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file:
      - path: pegbar.env
        required: false
    environment:
      PEGBAR_PUBLIC_URL: https://${PEGBAR_DOMAIN:?Set PEGBAR_DOMAIN to the name that leads to this machine}
      PEGBAR_TRUSTED_PROXIES: 172.28.24.2
    volumes:
      - data:/data

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      PEGBAR_DOMAIN: ${PEGBAR_DOMAIN}
    ports:
      - 80:80
      - 443:443
    networks:
      default:
        # Fixed, so that Pegbar can believe this one address about who is calling.
        ipv4_address: 172.28.24.2
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.24.0/24
          ip_range: 172.28.24.128/25

volumes:
  data:
  certificates:
