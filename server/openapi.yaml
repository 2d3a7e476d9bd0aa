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
  /auth/register:
    post:
      operationId: register
      summary: Creates an account. An email in use gets 409 `conflict`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        '200':
          description: The new account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountSession'
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: signIn
      summary: Signs in. An unknown email and a wrong password both get 403 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountSession'
        default:
          $ref: '#/components/responses/Error'
  /auth/reset-code:
    post:
      operationId: requestResetCode
      summary: Mails a password reset code, if an account has the email.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
      responses:
        '204':
          description: The same response whether or not the account exists.
        default:
          $ref: '#/components/responses/Error'
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Sets a password with a reset code, revokes every earlier token and signs in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordReset'
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountSession'
        default:
          $ref: '#/components/responses/Error'
  /account:
    delete:
      operationId: deleteAccount
      summary: Rejects the account's tokens and schedules the removal of its data.
      security:
        - accountToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletion'
      responses:
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Error'

  # Sync

  /sync/push:
    post:
      operationId: pushRecords
      summary: Stores records, last write wins. Repeating a push changes nothing.
      description: A batch that would take the account's records past their quota gets 413 `quota_exceeded`.
      security:
        - accountToken: []
      x-timeout-seconds: 30
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
      responses:
        '200':
          description: The batch is committed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
        default:
          $ref: '#/components/responses/Error'
  /sync/pull:
    get:
      operationId: pullRecords
      summary: Returns the records written after a cursor. A stale cursor gets 409 `conflict`.
      security:
        - accountToken: []
      x-timeout-seconds: 30
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page. Without it, the first page is returned.
          x-go-type-skip-optional-pointer: true
          schema:
            type: string
            maxLength: 100
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullPage'
        default:
          $ref: '#/components/responses/Error'
  /sync/changes:
    get:
      operationId: watchChanges
      summary: Opens a WebSocket that sends `changed` on connecting and after each write to the account.
      security:
        - accountToken: []
      description: The client offers two subprotocols, `pagelark.changes` and then its token.
      x-timeout-seconds: 0
      responses:
        '101':
          description: The socket is open.
        default:
          $ref: '#/components/responses/Error'
  /files/{documentId}/{kind}:
    parameters:
      - name: documentId
        in: path
        required: true
        schema:
          type: string
          pattern: '^[\w-]{1,100}$'
      - name: kind
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/FileKind'
    put:
      operationId: uploadFile
      summary: Stores a file of a pushed document, and announces it in the `file` collection.
      security:
        - accountToken: []
      x-timeout-seconds: 3600
      x-max-body-bytes: 262144000
      parameters:
        - name: sha256
          in: query
          required: true
          schema:
            type: string
            pattern: '^[0-9a-f]{64}$'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        '204':
          description: The file is on disk and matches `sha256`.
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: downloadFile
      summary: Returns a file. Supports ranges; the ETag is its SHA-256.
      security:
        - accountToken: []
      x-timeout-seconds: 3600
      responses:
        '200':
          description: The file.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'

  # Allowances and rewards

  /entitlement:
    get:
      operationId: getEntitlement
      summary: Returns the user's tier.
      security: [{ userToken: [] }]
      responses:
        '200':
          description: The entitlement.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        default:
          $ref: '#/components/responses/Error'
  /allowances:
    get:
      operationId: getAllowances
      summary: Returns the user's tier, usage and grants.
      security: [{ userToken: [] }]
      responses:
        '200':
          description: What the effective limits are computed from.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AllowanceStatus'
        default:
          $ref: '#/components/responses/Error'
  /ads/banner:
    get:
      operationId: getBannerAd
      summary: Returns a creative for the banner card.
      security: []
      responses:
        '200':
          description: A creative chosen at random.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdCreative'
        default:
          $ref: '#/components/responses/Error'
  /ads/{creativeId}/image:
    get:
      operationId: getAdImage
      summary: Returns a creative's image.
      security: []
      parameters:
        - { name: creativeId, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: A PNG, JPEG or WebP image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
  /rewards/offers:
    post:
      operationId: createRewardOffer
      summary: Returns a rewarded ad and its token.
      security: [{ userToken: [] }]
      description: Fails with `reward_cap_reached`, or with `not_found` for a Premium user.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RewardOfferRequest'
      responses:
        '200':
          description: The ad to show.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RewardOffer'
        default:
          $ref: '#/components/responses/Error'
  /rewards/redeem:
    post:
      operationId: redeemReward
      summary: Exchanges a reward token for a grant. A retry returns the same grant.
      security: [{ userToken: [] }]
      description: Fails with `conflict` before the end of the ad, `invalid_reward_token` or `reward_cap_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedemptionRequest'
      responses:
        '200':
          description: The grant, and the allowances that include it.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Redemption'
        default:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: createReport
      summary: Reports an ad or an AI answer.
      security: [{ userToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Report'
      responses:
        '204':
          description: The report is stored.
        default:
          $ref: '#/components/responses/Error'

  # Articles

  /articles/fetch:
    post:
      operationId: fetchArticle
      summary: Fetches a page anonymously and returns its article. It uses no import.
      description: >-
        Fails with `limit_reached`, `rate_limited`, `guest_budget_exhausted`, `timeout` or `upstream_failed`, or with
        422 and `paywall`, `invalid_url`, `non_public_address`, `page_not_found`, `too_many_redirects`,
        `page_too_large`, `page_too_complex`, `content_is_pdf`, `scripts_required`, `no_article` or
        `unsupported_content`.
      security: [{ userToken: [] }]
      x-timeout-seconds: 25
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [url]
              properties:
                url: { type: string }
      responses:
        '200':
          description: The article.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FetchedArticle'
        default:
          $ref: '#/components/responses/Error'
  /articles/imports/{importId}/commit:
    post:
      operationId: commitArticleImport
      summary: Uses one import for a fetched article. Repeating it has no effect.
      description: Fails with `limit_reached`, or with `not_found` 7 days after the fetch.
      security: [{ userToken: [] }]
      parameters:
        - { name: importId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: The import is counted.
        default:
          $ref: '#/components/responses/Error'

  # Companion

  /ai:
    post:
      operationId: askCompanion
      summary: Answers a question about a passage, or summarises it.
      description: |
        Reserves one AI message or summary, and refunds it on an error, a timeout, a dropped connection or `noMatch`.
        One retry with the same `requestId` and body is not charged again; any other reuse gets 409 `conflict`.
      security: [{ userToken: [] }]
      x-timeout-seconds: 25
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanionRequest'
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanionAnswer'
        default:
          $ref: '#/components/responses/Error'

  # Billing

  /billing/stores:
    get:
      operationId: listStores
      summary: Lists the stores whose purchases the server can verify.
      security: []
      responses:
        '200':
          description: The configured stores.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreList'
        default:
          $ref: '#/components/responses/Error'
  /billing/purchases:
    post:
      operationId: submitPurchase
      summary: Verifies a purchase, ties it to the account and updates the account's entitlement.
      description: Fails with 422 `invalid_purchase`, 409 `conflict` (another account owns it) or 503 `unavailable`.
      security:
        - accountToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseProof'
      responses:
        '204':
          description: The purchase is stored, and the app can finish it.
        default:
          $ref: '#/components/responses/Error'
  /billing/apple/notifications:
    post:
      operationId: receiveAppleNotification
      summary: Receives App Store Server Notifications V2. Apple's signature authenticates them.
      security: []
      x-max-body-bytes: 131072
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload:
                  type: string
      responses:
        '204':
          description: The notification is applied, repeated or irrelevant.
        default:
          $ref: '#/components/responses/Error'

  # Voices

  /voices:
    get:
      operationId: listVoices
      summary: Lists the downloadable voices.
      security: []
      responses:
        '200':
          description: The catalogue.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceCatalog'
        default:
          $ref: '#/components/responses/Error'
  /voices/{voiceId}/file:
    get:
      operationId: downloadVoice
      summary: Serves a voice's file to a Premium account.
      security:
        - accountToken: []
      x-timeout-seconds: 1800
      parameters:
        - name: voiceId
          in: path
          required: true
          schema:
            type: string
            maxLength: 64
      responses:
        '200':
          description: The file. A request with a `Range` header gets that range, with status 206.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /voices/{voiceId}/sample:
    get:
      operationId: getVoiceSample
      summary: Serves a short recording of a voice.
      security: []
      x-timeout-seconds: 60
      parameters:
        - name: voiceId
          in: path
          required: true
          schema:
            type: string
            maxLength: 64
      responses:
        '200':
          description: The recording. A request with a `Range` header gets that range, with status 206.
          content:
            audio/wav:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /voice-engines/{engine}/file:
    get:
      operationId: downloadVoiceEngine
      summary: Serves a speech engine to a Premium account.
      security:
        - accountToken: []
      x-timeout-seconds: 1800
      parameters:
        - name: engine
          in: path
          required: true
          schema:
            type: string
            maxLength: 64
      responses:
        '200':
          description: The file. A request with a `Range` header gets that range, with status 206.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'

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
    Email:
      type: string
      description: Case and surrounding spaces are ignored.
      maxLength: 254
    Password:
      type: string
      description: At most 72 bytes of UTF-8. A new password has at least 8 characters.
    Credentials:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/Password'
        guestToken:
          type: string
          description: The device's guest, whose usage and grants merge into the account.
    ResetCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
    PasswordReset:
      allOf:
        - $ref: '#/components/schemas/Credentials'
        - type: object
          required: [code]
          properties:
            code:
              type: string
              pattern: '^[0-9]{8}$'
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password:
          $ref: '#/components/schemas/Password'
    AccountSession:
      type: object
      required: [accountId, email, token]
      properties:
        accountId:
          type: string
          format: uuid
        email:
          type: string
        token:
          type: string

    # Sync

    FileKind:
      type: string
      enum: [pdf, text, cover]
    SyncRecord:
      type: object
      x-go-type: cloudsync.Record
      x-go-type-import:
        path: pagelark/server/internal/cloudsync
      required: [collection, id, updatedAt, deleted, data]
      properties:
        collection:
          type: string
          pattern: '^[a-zA-Z]{1,40}$'
        id:
          type: string
          pattern: '^[!-~]{1,200}$'
        updatedAt:
          type: integer
          format: int64
          minimum: 0
          description: Milliseconds since 1970, on the server's clock.
        deleted:
          type: boolean
        data:
          type: string
          description: >-
            The record's other fields as JSON text, at most 256 KB. The server does not parse it. It is empty for a
            deleted record.
    PushRequest:
      type: object
      required: [deviceId, records]
      properties:
        deviceId:
          type: string
          pattern: '^[\w-]{1,64}$'
        records:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/SyncRecord'
    PushResult:
      type: object
      required: [corrections, previousCursor, cursor]
      properties:
        corrections:
          type: array
          description: The stored version of each record that lost, was clamped or was already stored.
          items:
            $ref: '#/components/schemas/SyncRecord'
        previousCursor:
          type: string
          description: A device that holds this cursor may replace it with `cursor`, and so skip its own writes.
        cursor:
          type: string
    PullPage:
      type: object
      required: [records, cursor, hasMore, serverTime, fileQuotaBytes]
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
        cursor:
          type: string
        fileQuotaBytes:
          type: integer
          format: int64
        hasMore:
          type: boolean
        serverTime:
          type: integer
          format: int64
          description: Milliseconds since 1970.

    # Allowances and rewards

    Entitlement:
      type: object
      required: [tier, validUntil, source]
      properties:
        tier: { type: string, enum: [standard, premium] }
        validUntil:
          { type: string, format: date-time, nullable: true, description: In the past once Premium has ended. }
        source: { type: string, description: Empty for a user who has never had Premium. }
    DailyUsage:
      type: object
      required: [aiMessages, aiSummaries, articleImports]
      properties:
        aiMessages: { type: integer }
        aiSummaries: { type: integer }
        articleImports: { type: integer }
    GrantTotals:
      type: object
      description: The sum of the unexpired grants of each kind.
      required: [speedMinutes, ttsMinutes, aiMessages, aiSummaries, articleImports, speedBooks]
      properties:
        speedMinutes: { type: integer }
        ttsMinutes: { type: integer }
        aiMessages: { type: integer }
        aiSummaries: { type: integer }
        articleImports: { type: integer }
        speedBooks: { type: integer }
    AllowanceStatus:
      type: object
      required: [entitlement, serverTime, resetsAt, usedToday, lifetimeImports, granted, adFreeUntil, rewardsRemaining]
      properties:
        entitlement: { $ref: '#/components/schemas/Entitlement' }
        serverTime: { type: string, format: date-time }
        resetsAt: { type: string, format: date-time, description: The end of the user's current day. }
        usedToday: { $ref: '#/components/schemas/DailyUsage' }
        lifetimeImports: { type: integer, description: The imports made on the Standard tier. }
        granted: { $ref: '#/components/schemas/GrantTotals' }
        adFreeUntil: { type: string, format: date-time, nullable: true }
        rewardsRemaining: { type: integer, description: The rewards that the user can still earn today. }
    AdCreative:
      type: object
      required: [id, advertiser, headline, body, action]
      properties:
        id: { type: string }
        advertiser: { type: string }
        headline: { type: string }
        body: { type: string }
        action: { type: string, description: The label of the ad's button. }
        url: { type: string, description: An https URL. Without it the button opens the Premium screen. }
        imagePath: { type: string, description: Relative to the API's address. }
    RewardKind:
      type: string
      enum: [adFree, speedMinutes, ttsMinutes, aiMessages, aiSummaries, articleImports, speedBooks]
    RewardOfferRequest:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/RewardKind' }
    RewardOffer:
      type: object
      required: [token, creative, durationSeconds]
      properties:
        token: { type: string, description: Redeemable from `durationSeconds` until an hour after this response. }
        creative: { $ref: '#/components/schemas/AdCreative' }
        durationSeconds: { type: integer }
    RedemptionRequest:
      type: object
      required: [token, streak]
      properties:
        token: { type: string, pattern: '^[A-Z2-7]{1,64}$' }
        streak: { type: integer, description: The current streak in days. The server clamps it to 0..10. }
    RewardGrant:
      type: object
      required: [id, kind, amount, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/RewardKind' }
        amount: { type: integer, description: Minutes or a count. }
        expiresAt: { type: string, format: date-time, nullable: true, description: Null for a permanent grant. }
        createdAt: { type: string, format: date-time }
    Redemption:
      type: object
      required: [grant, allowances]
      properties:
        grant: { $ref: '#/components/schemas/RewardGrant' }
        allowances: { $ref: '#/components/schemas/AllowanceStatus' }
    Report:
      type: object
      required: [kind, content, reason]
      properties:
        kind: { type: string, enum: [ad, aiAnswer] }
        content: { type: string, minLength: 1, maxLength: 20000, description: A creative's id or an answer's text. }
        reason: { type: string, enum: [inaccurate, offensive, misleading, other] }

    # Articles

    FetchedArticle:
      type: object
      required: [importId, url, title, siteName, text, blocks]
      properties:
        importId: { type: string, format: uuid }
        url: { type: string, description: The URL after redirects. }
        title: { type: string }
        siteName: { type: string }
        text: { type: string, description: 'The body as plain text, without the title.' }
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/ArticleBlock'
    ArticleBlock:
      type: object
      description: A range of the article's `text`, in UTF-16 offsets; `end` is excluded.
      required: [kind, start, end]
      properties:
        kind: { type: string, enum: [heading, paragraph, listItem, quotation, code, table] }
        start: { type: integer }
        end: { type: integer }
        level: { type: integer, description: "A heading's rank or a list item's depth, from 1." }
        ordinal: { type: integer, description: The item's number in an ordered list. }

    # Companion

    CompanionRequest:
      type: object
      required: [requestId, documentId, kind, passage]
      properties:
        requestId: { type: string, format: uuid }
        documentId: { type: string, minLength: 1, maxLength: 100 }
        kind: { type: string, enum: [question, summary] }
        passage:
          type: string
          description: At most 12,000 words and 200,000 bytes of UTF-8. A line break separates paragraphs.
        isSelection: { type: boolean, description: The user selected the passage and has already read it. }
        question: { type: string, maxLength: 2000, description: Required for a question and absent for a summary. }
    CompanionAnswer:
      type: object
      required: [source, text, quotations, isTruncated]
      properties:
        source:
          type: string
          enum: [generated, extracted, noMatch]
          description: A model wrote `text`, or `text` is the quotations joined, or nothing was found.
        text: { type: string }
        quotations: { type: array, items: { $ref: '#/components/schemas/CompanionQuotation' } }
        isTruncated: { type: boolean, description: The model reached its output limit. }
    CompanionQuotation:
      type: object
      required: [text, offset]
      properties:
        text: { type: string, description: An exact part of the passage. }
        offset: { type: integer, description: Its start in the passage in UTF-16 code units. }

    # Billing

    StoreList:
      type: object
      required: [stores]
      properties:
        stores:
          type: array
          items:
            type: string
    PurchaseProof:
      type: object
      required: [store, proof]
      properties:
        store:
          type: string
          maxLength: 32
          example: apple
        proof:
          type: string
          description: Apple's signed transaction or Google's purchase token.
          minLength: 1
          maxLength: 32768

    # Voices

    VoiceCatalog:
      type: object
      required: [voices]
      properties:
        voices:
          type: array
          items:
            $ref: '#/components/schemas/Voice'
    Voice:
      type: object
      required: [id, name, description, language, engine, licence, hasSample, sizeBytes, sha256]
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        language:
          type: string
          description: A BCP 47 tag.
        engine:
          type: string
          description: The engine that speaks this voice. The app lists only the voices of engines that it knows.
        licence:
          type: string
        hasSample:
          type: boolean
        sizeBytes:
          type: integer
          format: int64
        sha256:
          type: string
