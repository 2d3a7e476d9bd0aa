version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - nilerr
    - noctx
    - sloglint
    - unconvert
    - usestdlibvars
  exclusions:
    generated: lax
    presets:
      - std-error-handling
    rules:
      - path: _test\.go
        linters: [noctx]
formatters:
  enable:
    - gofmt
