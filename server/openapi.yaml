openapi: 3.0.3
info:
  title: Pagelark API
  version: 1.0.0
  description: |
    The server validates and authorises every request against this file.

    - Every operation declares `security`: `[]` (public), `userToken` (guest or account) or `accountToken`.
    - `x-timeout-seconds` replaces the 15-second limit on an operation; 0 removes it.
    - `x-max-body-bytes` replaces the 2 MB limit on a request body.
    - Clients send their IANA time zone in the `X-Time-Zone` header. An absent or unknown zone means UTC.
    - A response to an ageing token carries its replacement in the `X-Renewed-Token` header.

paths:
  # Health

  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      responses:
        '204':
          description: The process is running.
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports whether the database is reachable.
      security: []
      responses:
        '204':
          description: The server can handle requests.
        default:
          $ref: '#/components/responses/Error'

  # Accounts

  /auth/guest:
    post:
      operationId: createGuest
      summary: Creates a guest, who can import, ask the companion and earn rewards.
      security: []
      responses:
        '200':
          description: The guest's bearer token.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestToken'
        default:
          $ref: '#/components/responses/Error'

  # Sync

  # Allowances and rewards

  # Articles

  # Companion

  # Billing

  # Voices

components:
  securitySchemes:
    userToken:
      type: http
      scheme: bearer
      description: The token of a guest or of an account.
    accountToken:
      type: http
      scheme: bearer
      description: The token of an account. A guest's token gets 403 `account_required`.

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: A stable identifier, listed in `internal/apperr`.
        message:
          type: string

    # Accounts

    GuestToken:
      type: object
      required: [token]
      properties:
        token:
          type: string

    # Sync

    # Allowances and rewards

    # Articles

    # Companion

    # Billing

    # Voices
