version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nilerr
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files:
            - $all
            - '!$test'
            - '!${base-path}/dev/**'
            - '!${base-path}/internal/fixtures/**'
            - '!${base-path}/internal/test*/**'
          deny:
            - pkg: tenths/server/dev
              desc: demo data and stand-ins stay out of the production binary
            - pkg: tenths/server/internal/clock/clocktest
              desc: test support stays out of the production binary
            - pkg: tenths/server/internal/fixtures
              desc: test support stays out of the production binary
            - pkg: tenths/server/internal/objectstore/s3test
              desc: test support stays out of the production binary
            - pkg: tenths/server/internal/test
              desc: test support stays out of the production binary
  exclusions:
    presets:
      - std-error-handling
formatters:
  enable:
    - gofmt
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
run:
  allow-serial-runners: true
  build-tags:
    - redis
