openapi: 3.0.3
info:
  title: Tenths API
  version: 0.1.0
  description: |
    Decimals are strings. A work date is `YYYY-MM-DD` with no time zone. Instants are UTC.
    The firm and user come from the credential, never from the request body.

    Mutation schemas carry no business limits: each mutation is validated separately and gets its
    own result, so one invalid entry cannot fail a batch.
security:
  - sessionToken: []
paths:
  /firms/{id}:
    get:
      operationId: getFirm
      tags: [app]
      summary: Look up a firm. The identifier is trimmed and matched case-insensitively.
      security: []
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The firm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Firm' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/token:
    post:
      operationId: createToken
      tags: [app]
      summary: Exchange a one-time sign-in code for a session token.
      description: |
        The code comes from the hosted page at
        `/auth/sign-in?firm_id=&redirect_uri=&state=&code_challenge=&code_challenge_method=S256`,
        which redirects to `redirect_uri?code=&state=`. The production redirect URI is
        `com.tenths.mobile://auth/callback`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TokenRequest' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: revokeToken
      tags: [app]
      summary: Revoke the calling token. Also allowed while the licence is inactive.
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /settings:
    get:
      operationId: getSettings
      tags: [app]
      summary: Get the firm's settings, the user, the user's preferences and the sync epoch.
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Failure' }
  /preferences:
    patch:
      operationId: updatePreferences
      tags: [app]
      summary: Replace the preference fields named in `updateMask`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PreferencesUpdate' }
      responses:
        '200':
          description: All preferences after the update.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preferences' }
        default: { $ref: '#/components/responses/Failure' }
  /codes:
    get:
      operationId: listCodes
      tags: [app]
      summary: Page through the codes changed since a cursor. Codes are closed, never deleted.
      description: Within one pass, clients precede matters.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 5000, default: 2000 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodePage' }
        default: { $ref: '#/components/responses/Failure' }
  /entries:
    get:
      operationId: listEntries
      tags: [app]
      summary: Page through the user's entries in version order.
      description: |
        Without `from`, `to` and `status` this is the change feed and includes tombstones.
        With any of them, tombstones are omitted. In both cases the next page is requested by
        passing the returned `cursor` as `updatedSince`.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/EntryStatus' } }
        - name: releasedFrom
          in: query
          description: Omits released entries with an earlier work date. For a first download.
          schema: { type: string, format: date }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 500, default: 200 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryPage' }
        default: { $ref: '#/components/responses/Failure' }
  /entries/push:
    post:
      operationId: pushEntries
      tags: [app]
      summary: Apply a batch of saves, releases and deletions in one transaction.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryPush' }
      responses:
        '200':
          description: One result per mutation, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryPushResults' }
        default: { $ref: '#/components/responses/Failure' }
  /receipts/{id}:
    parameters:
      - name: id
        in: path
        required: true
        description: Chosen by the app, and listed in an expense's `receiptIds`.
        schema: { type: string, format: uuid }
    put:
      operationId: uploadReceipt
      tags: [app]
      summary: Store a JPEG or PNG image of at most 1,048,576 bytes as a receipt of the user.
      description: |
        `Content-Length` is required, and the type is detected from the content. A stored receipt
        never changes, so the request can be repeated. The reason is `invalid_state` if the server
        has no object store, and `unavailable` while the store is down.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The receipt is stored. }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadReceipt
      tags: [app]
      summary: Get one of the user's own receipts.
      responses:
        '200':
          description: The image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /timers/sync:
    post:
      operationId: syncTimers
      tags: [app]
      summary: Apply timer mutations, then return the timers changed since a cursor.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimerSync' }
      responses:
        '200':
          description: One result per mutation, and one page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimerSyncResults' }
        default: { $ref: '#/components/responses/Failure' }
  /activity:
    post:
      operationId: recordActivity
      tags: [app]
      summary: Record app activity events. A repeated event id is ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ActivityBatch' }
      responses:
        '204': { description: The events are recorded. }
        default: { $ref: '#/components/responses/Failure' }
  /integration/clients:
    post:
      operationId: upsertClients
      tags: [integration]
      summary: Create or update clients, matched by `number`.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/ClientUpsert' }
      responses:
        '200': { $ref: '#/components/responses/Upserted' }
        default: { $ref: '#/components/responses/Failure' }
  /integration/matters:
    post:
      operationId: upsertMatters
      tags: [integration]
      summary: Create or update matters, matched by `clientNumber` and `number`.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/MatterUpsert' }
      responses:
        '200': { $ref: '#/components/responses/Upserted' }
        default: { $ref: '#/components/responses/Failure' }
  /integration/tasks:
    post:
      operationId: upsertTasks
      tags: [integration]
      summary: Create or update tasks, matched by `code`.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/LabelledCodeUpsert' }
      responses:
        '200': { $ref: '#/components/responses/Upserted' }
        default: { $ref: '#/components/responses/Failure' }
  /integration/activity-codes:
    post:
      operationId: upsertActivityCodes
      tags: [integration]
      summary: Create or update activity codes, matched by `code`.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/LabelledCodeUpsert' }
      responses:
        '200': { $ref: '#/components/responses/Upserted' }
        default: { $ref: '#/components/responses/Failure' }
  /integration/expense-codes:
    post:
      operationId: upsertExpenseCodes
      tags: [integration]
      summary: Create or update expense codes, matched by `code`.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/ExpenseCodeUpsert' }
      responses:
        '200': { $ref: '#/components/responses/Upserted' }
        default: { $ref: '#/components/responses/Failure' }
  /integration/batches:
    post:
      operationId: createExportBatch
      tags: [integration]
      summary: Move every pending reversal and unexported release into the next batch.
      description: If the response is lost, `listExportBatches` still returns the batch.
      security: [{ apiKey: [] }]
      parameters:
        - name: throughDate
          in: query
          description: Leaves entries with a later work date for a later batch.
          schema: { type: string, format: date }
      responses:
        '201':
          description: The new batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExportBatch' }
        '204': { description: Nothing is pending. No batch was created. }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listExportBatches
      tags: [integration]
      summary: Page through the firm's batches by number, including those created in the console.
      security: [{ apiKey: [] }]
      parameters:
        - name: after
          in: query
          description: The `number` of the last batch received.
          schema: { type: integer, minimum: 0, maximum: 2147483647, default: 0 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 500, default: 100 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExportBatchPage' }
        default: { $ref: '#/components/responses/Failure' }
  /integration/batches/{number}/rows:
    get:
      operationId: listExportRows
      tags: [integration]
      summary: Page through the rows of a batch by line number. They never change.
      security: [{ apiKey: [] }]
      parameters:
        - { name: number, in: path, required: true, schema: { type: integer, format: int32 } }
        - name: after
          in: query
          description: The `lineNumber` of the last row received.
          schema: { type: integer, minimum: 0, maximum: 2147483647, default: 0 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 2000, default: 500 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExportRowPage' }
        default: { $ref: '#/components/responses/Failure' }
  /integration/rejections:
    post:
      operationId: rejectEntries
      tags: [integration]
      summary: Return released entries to their timekeepers. A repeated request changes nothing.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Rejection' }
      responses:
        '200':
          description: Each requested release is in one of the two lists.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RejectionResult' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    apiKey: { type: http, scheme: bearer, description: An API key issued in the console. }
  parameters:
    UpdatedSince:
      name: updatedSince
      in: query
      description: An opaque `cursor` from an earlier page. Omit it to start from the beginning.
      schema: { type: string, maxLength: 512 }
  responses:
    Upserted:
      description: |
        Every row was applied, in one transaction. An omitted property keeps its stored value.
        If any row is invalid, the status is 400 and nothing is written.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/UpsertResult' }
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorReason:
      type: string
      description: |
        400 `invalid_request`, `invalid_grant`; 401 `unauthorized`; 403 `licence`, `forbidden`;
        404 `not_found`; 409 `sync_epoch_changed`, `invalid_state`; 413 `too_large`;
        415 `unsupported_media_type`; 429 `rate_limited`; 500 `internal`; 503 `unavailable`.
      enum:
        - invalid_request
        - invalid_grant
        - unauthorized
        - licence
        - forbidden
        - not_found
        - sync_epoch_changed
        - invalid_state
        - too_large
        - unsupported_media_type
        - rate_limited
        - internal
        - unavailable
    ErrorBody:
      type: object
      required: [reason, message]
      properties:
        reason: { $ref: '#/components/schemas/ErrorReason' }
        message: { type: string, description: Technical detail for developers. }

    Firm:
      type: object
      required: [firmId, firmName, licenceActive]
      properties:
        firmId: { type: string }
        firmName: { type: string }
        licenceActive: { type: boolean }
    User:
      type: object
      required: [id, name, email]
      properties:
        id: { type: string }
        name: { type: string }
        email: { type: string }
    TokenRequest:
      type: object
      required: [code, codeVerifier, redirectUri]
      properties:
        code: { type: string, maxLength: 256 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
        redirectUri: { type: string, maxLength: 512 }
    Session:
      type: object
      required: [token, expiresAt, firmId, user]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        firmId: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Settings:
      type: object
      required: [firm, user, preferences, syncEpoch, receiptsEnabled]
      properties:
        firm: { $ref: '#/components/schemas/FirmSettings' }
        user: { $ref: '#/components/schemas/User' }
        preferences: { $ref: '#/components/schemas/Preferences' }
        syncEpoch:
          type: string
          description: |
            Replaced by `tenths reset-sync` after a database restore. A push or cursor with another
            epoch is refused with `sync_epoch_changed`.
        receiptsEnabled:
          type: boolean
          description: Whether the server has an object store for receipts.
    FirmSettings:
      type: object
      required:
        - firmId
        - firmName
        - licenceActive
        - requireEncryption
        - requirePin
        - roundingMinutes
        - minEntryHours
        - maxDayHours
        - narrativeRequired
        - udfDefs
        - currency
        - timeZone
        - workingDays
        - dailyGoalMinutes
        - lockDate
        - updatedAt
      properties:
        firmId: { type: string }
        firmName: { type: string }
        licenceActive: { type: boolean }
        requireEncryption: { type: boolean }
        requirePin: { type: boolean }
        roundingMinutes: { type: integer, minimum: 1, maximum: 60 }
        minEntryHours: { type: string, description: Compared in minutes after rounding half-up. }
        maxDayHours: { type: string, description: Compared in minutes after rounding half-up. }
        narrativeRequired: { type: boolean }
        udfDefs: { type: array, items: { $ref: '#/components/schemas/UdfDef' } }
        currency: { type: string, description: ISO 4217 code. }
        timeZone: { type: string, description: IANA time zone name. }
        workingDays:
          type: array
          description: ISO weekday numbers; 1 is Monday.
          items: { type: integer, minimum: 1, maximum: 7 }
        dailyGoalMinutes: { type: integer }
        lockDate:
          type: string
          nullable: true
          description: An entry with an earlier work date cannot be released unless `wasRejected`.
        updatedAt: { type: string, format: date-time }
    UdfDef:
      type: object
      required: [key, label, type, required, appliesTo]
      properties:
        key: { type: string, pattern: '^[A-Za-z][A-Za-z0-9_-]*$' }
        label: { type: string }
        type: { type: string, enum: [text, code, number] }
        required: { type: boolean }
        appliesTo: { type: string, enum: [time, expense, both] }
        options: { type: array, items: { type: string } }

    Preferences:
      type: object
      required:
        - defaultTaskId
        - pinnedMatters
        - abbreviations
        - dailyGoalMinutes
        - annualTargetMinutes
        - daysOff
        - eveningReminderTime
      properties:
        defaultTaskId: { type: string, nullable: true, maxLength: 64 }
        pinnedMatters:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/PinnedMatter' }
        abbreviations:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Abbreviation' }
        dailyGoalMinutes:
          type: integer
          nullable: true
          minimum: 1
          maximum: 1440
          description: Null selects the firm's default.
        annualTargetMinutes: { type: integer, nullable: true, minimum: 1, maximum: 527040 }
        daysOff: { type: array, maxItems: 2000, items: { type: string, format: date } }
        eveningReminderTime:
          type: string
          nullable: true
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          description: Local time of day. Null disables the reminder.
    PreferenceField:
      type: string
      enum:
        - defaultTaskId
        - pinnedMatters
        - abbreviations
        - dailyGoalMinutes
        - annualTargetMinutes
        - daysOff
        - eveningReminderTime
    PreferencesUpdate:
      type: object
      required: [updateMask, preferences]
      properties:
        updateMask: { type: array, items: { $ref: '#/components/schemas/PreferenceField' } }
        preferences: { $ref: '#/components/schemas/Preferences' }
    PinnedMatter:
      type: object
      required: [clientId, matterId, labels]
      properties:
        clientId: { type: string, maxLength: 64 }
        matterId: { type: string, maxLength: 64 }
        labels: { $ref: '#/components/schemas/CodeLabels' }
    Abbreviation:
      type: object
      required: [shortcut, expansion]
      properties:
        shortcut: { type: string, minLength: 1, maxLength: 20 }
        expansion: { type: string, minLength: 1, maxLength: 500 }

    Client:
      type: object
      required: [id, number, name, open]
      properties:
        id: { type: string }
        number: { type: string }
        name: { type: string }
        open: { type: boolean }
        guidelines: { $ref: '#/components/schemas/ClientGuidelines' }
    ClientGuidelines:
      type: object
      required:
        - roundingMinutes
        - taskRequired
        - activityRequired
        - minNarrativeLength
        - forbiddenPhrases
        - prohibitedExpenseCodeIds
        - unitRateCaps
        - receiptRequiredAbove
        - enabledWarnings
      properties:
        roundingMinutes:
          type: integer
          nullable: true
          description: Null selects the firm's rounding unit.
        taskRequired: { type: boolean }
        activityRequired: { type: boolean }
        minNarrativeLength:
          type: integer
          description: Unicode code points of a time entry's trimmed narrative; 0 disables the rule.
        forbiddenPhrases:
          type: array
          description: Matched as whole words, case-insensitively, in narratives and descriptions.
          items: { type: string }
        prohibitedExpenseCodeIds: { type: array, items: { type: string } }
        unitRateCaps:
          type: object
          description: The highest unit rate, by expense code id.
          additionalProperties: { type: string }
        receiptRequiredAbove:
          type: string
          nullable: true
          description: An expense with a greater amount needs a receipt, if `receiptsEnabled`.
        enabledWarnings: { type: array, items: { $ref: '#/components/schemas/WarningType' } }
    WarningType:
      type: string
      enum:
        - block_billing
        - travel_combined
        - missing_subject
        - vague_wording
        - clerical_work
        - likely_duplicate
    Matter:
      type: object
      required: [id, clientId, number, name, open, allowedTaskIds, billable]
      properties:
        id: { type: string }
        clientId: { type: string }
        number: { type: string, description: Unique within the client., example: '0017' }
        name: { type: string }
        open: { type: boolean }
        allowedTaskIds: { type: array, items: { type: string } }
        billable: { type: boolean }
    Task:
      type: object
      required: [id, code, label, open]
      properties:
        id: { type: string }
        code: { type: string }
        label: { type: string }
        open: { type: boolean }
    ActivityCode:
      type: object
      required: [id, code, label, open]
      properties:
        id: { type: string }
        code: { type: string }
        label: { type: string }
        open: { type: boolean }
    ExpenseCode:
      type: object
      required: [id, code, label, open, unitRate, requiresQuantity]
      properties:
        id: { type: string }
        code: { type: string }
        label: { type: string }
        open: { type: boolean }
        unitRate: { type: string, nullable: true }
        requiresQuantity: { type: boolean }
    CodePage:
      type: object
      required: [clients, matters, tasks, activityCodes, expenseCodes, totalCount, cursor, hasMore]
      properties:
        clients: { type: array, items: { $ref: '#/components/schemas/Client' } }
        matters: { type: array, items: { $ref: '#/components/schemas/Matter' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        activityCodes: { type: array, items: { $ref: '#/components/schemas/ActivityCode' } }
        expenseCodes: { type: array, items: { $ref: '#/components/schemas/ExpenseCode' } }
        totalCount: { type: integer, description: The row count of all pages in this pass. }
        cursor: { type: string }
        hasMore: { type: boolean }
    CodeLabels:
      type: object
      description: Display text of the referenced codes, so that a list renders without code lists.
      properties:
        clientNumber: { type: string }
        clientName: { type: string }
        matterNumber: { type: string }
        matterName: { type: string }
        taskCode: { type: string }
        taskLabel: { type: string }
        activityCode: { type: string }
        activityLabel: { type: string }
        expenseCode: { type: string }
        expenseLabel: { type: string }

    EntryStatus:
      type: string
      enum: [draft, released, rejected]
    CommonEntryInput:
      type: object
      required: [id, date, clientId, matterId, udf]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, example: '2027-01-22' }
        clientId: { type: string, nullable: true }
        matterId: { type: string, nullable: true }
        udf: { type: object, additionalProperties: { type: string } }
    TimeEntryInput:
      allOf:
        - $ref: '#/components/schemas/CommonEntryInput'
        - type: object
          required:
            - kind
            - taskId
            - activityCodeId
            - durationMinutes
            - unroundedSeconds
            - billable
            - narrative
            - timerId
          properties:
            kind: { type: string, enum: [time] }
            taskId: { type: string, nullable: true }
            activityCodeId: { type: string, nullable: true }
            durationMinutes:
              type: integer
              nullable: true
              description: The rounded duration. The server checks it and never changes it.
            unroundedSeconds:
              type: integer
              nullable: true
              description: The duration before rounding, from which rounding always starts.
            billable: { type: boolean }
            narrative: { type: string }
            timerId:
              type: string
              format: uuid
              nullable: true
              description: The last timer whose time was added. For a timer's additional time, the entry's own id.
            earlierTimerIds:
              type: array
              items: { type: string, format: uuid }
              x-go-name: EarlierTimerIDs
              x-go-type-skip-optional-pointer: true
              description: The timers whose time was added before that of `timerId`. The last 100 are kept.
    ExpenseEntryInput:
      allOf:
        - $ref: '#/components/schemas/CommonEntryInput'
        - type: object
          required: [kind, expenseCodeId, quantity, unitRate, description, receiptIds]
          properties:
            kind: { type: string, enum: [expense] }
            expenseCodeId: { type: string, nullable: true }
            quantity: { type: string, nullable: true }
            unitRate: { type: string, nullable: true }
            description: { type: string }
            receiptIds: { type: array, items: { type: string, format: uuid } }
    EntryInput:
      oneOf:
        - $ref: '#/components/schemas/TimeEntryInput'
        - $ref: '#/components/schemas/ExpenseEntryInput'
      discriminator:
        propertyName: kind
        mapping:
          time: '#/components/schemas/TimeEntryInput'
          expense: '#/components/schemas/ExpenseEntryInput'
    EntryState:
      type: object
      description: The fields of an entry that only the server writes.
      required:
        - userId
        - version
        - status
        - isDeleted
        - wasRejected
        - rejectReason
        - violations
        - labels
        - createdAt
        - updatedAt
        - releasedAt
      properties:
        userId: { type: string }
        version: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/EntryStatus' }
        isDeleted: { type: boolean, description: True for a tombstone. }
        wasRejected:
          type: boolean
          description: Stays true while a rejected entry is corrected; exempts it from `lockDate`.
        rejectReason: { type: string, nullable: true }
        violations:
          type: array
          description: Why the last mutation was refused and stored as a draft; otherwise empty.
          items: { $ref: '#/components/schemas/Violation' }
        labels: { $ref: '#/components/schemas/CodeLabels' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        releasedAt: { type: string, format: date-time, nullable: true }
        splitFromId:
          type: string
          format: uuid
          description: The entry that this one was split from.
    TimeEntry:
      allOf:
        - $ref: '#/components/schemas/TimeEntryInput'
        - $ref: '#/components/schemas/EntryState'
        - type: object
          required: [hours]
          properties:
            hours:
              type: string
              nullable: true
              description: Derived from `durationMinutes`; one decimal place, or two where needed.
    ExpenseEntry:
      allOf:
        - $ref: '#/components/schemas/ExpenseEntryInput'
        - $ref: '#/components/schemas/EntryState'
        - type: object
          required: [amount]
          properties:
            amount:
              type: string
              nullable: true
              description: The product of `quantity` and `unitRate`, rounded half-up to two places.
    Entry:
      oneOf:
        - $ref: '#/components/schemas/TimeEntry'
        - $ref: '#/components/schemas/ExpenseEntry'
      discriminator:
        propertyName: kind
        mapping:
          time: '#/components/schemas/TimeEntry'
          expense: '#/components/schemas/ExpenseEntry'
    EntryPage:
      type: object
      required: [entries, cursor, hasMore]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/Entry' } }
        cursor: { type: string }
        hasMore: { type: boolean }
    Violation:
      type: object
      description: One broken rule. A field has at most one.
      required: [field, reason]
      properties:
        field:
          type: string
          description: A property name of the entry input, or `udf.<key>`.
        reason: { $ref: '#/components/schemas/ViolationReason' }
        detail: { type: string, description: The limit or phrase that the rule names. }
    ViolationReason:
      type: string
      enum:
        - required
        - invalid
        - too_long
        - too_short
        - unknown_code
        - closed
        - client_mismatch
        - not_allowed
        - not_billable
        - not_rounded
        - below_minimum
        - above_maximum
        - day_limit_exceeded
        - date_locked
        - forbidden_phrase
    EntryAction:
      type: string
      enum: [save, release, delete]
    EntryMutation:
      type: object
      required: [mutationId, action, baseVersion, entry]
      properties:
        mutationId:
          type: string
          format: uuid
          description: The idempotency key. A repeated id returns the stored result.
        action: { $ref: '#/components/schemas/EntryAction' }
        baseVersion:
          type: integer
          format: int64
          description: The version that the user was editing; 0 for a new entry.
        entry: { $ref: '#/components/schemas/EntryInput' }
        createdAt:
          type: string
          format: date-time
          description: |
            When the entry was first saved on the phone. A new entry stores it, unless it is in the
            future or before the year 2000.
        splitFromId:
          type: string
          format: uuid
          description: The entry that this one was split from. Only a new entry stores it.
        warnings:
          type: array
          description: For a release, the warnings that the user was shown.
          items: { $ref: '#/components/schemas/WarningType' }
    EntryPush:
      type: object
      required: [syncEpoch, mutations]
      properties:
        syncEpoch: { type: string }
        mutations:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/EntryMutation' }
    MutationOutcome:
      type: string
      enum: [synced, conflict]
    ConflictReason:
      type: string
      description: |
        - `refused`: applied as a draft, with `violations`. An unknown code id is stored as null.
        - `unstorable`: not applied, because a value is malformed or past a limit.
        - `version_mismatch`: not applied, because the stored version differs from `baseVersion`.
          For a timer, the app resends a stop or the later action with the returned version.
        - `already_released`, `already_deleted`, `already_stopped`: not applied. An entry gets
          `already_stopped` if another entry that is not deleted has one of its timers.
      enum:
        - refused
        - unstorable
        - version_mismatch
        - already_released
        - already_deleted
        - already_stopped
    MutationResult:
      type: object
      required: [mutationId, outcome, isApplied, violations]
      properties:
        mutationId: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/MutationOutcome' }
        isApplied: { type: boolean }
        appliedVersion:
          type: integer
          format: int64
          description: The version that this mutation wrote. Present if `isApplied`.
        reason: { $ref: '#/components/schemas/ConflictReason' }
        violations: { type: array, items: { $ref: '#/components/schemas/Violation' } }
    EntryMutationResult:
      description: '`entry` is the current row, which on a retry can be newer than `appliedVersion`.'
      allOf:
        - $ref: '#/components/schemas/MutationResult'
        - type: object
          properties:
            entry: { $ref: '#/components/schemas/Entry' }
    EntryPushResults:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/EntryMutationResult' } }

    TimerState:
      type: string
      enum: [running, paused, stopped]
    TimerInput:
      type: object
      required:
        - id
        - clientId
        - matterId
        - taskId
        - activityCodeId
        - state
        - startedAt
        - accumulatedSeconds
        - date
        - note
        - continuedEntryId
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, nullable: true }
        matterId: { type: string, nullable: true }
        taskId: { type: string, nullable: true }
        activityCodeId: { type: string, nullable: true }
        state: { $ref: '#/components/schemas/TimerState' }
        startedAt:
          type: string
          format: date-time
          nullable: true
          description: The last start or resume. Null unless the timer is running.
        accumulatedSeconds: { type: integer }
        date: { type: string, description: The work date of the first start. }
        note: { type: string }
        billable:
          type: boolean
          description: >-
            False if the timer's draft is non-billable on any matter.
            A mutation that omits it keeps the stored value.
        continuedEntryId:
          type: string
          format: uuid
          nullable: true
          description: The draft that receives the elapsed time on stop.
        updatedAt:
          type: string
          format: date-time
          description: The time of the user's action, by the phone's clock.
    Timer:
      allOf:
        - $ref: '#/components/schemas/TimerInput'
        - type: object
          required: [userId, version, labels]
          properties:
            userId: { type: string }
            version: { type: integer, format: int64 }
            labels: { $ref: '#/components/schemas/CodeLabels' }
            beforeStop: { $ref: '#/components/schemas/TimerSnapshot' }
    TimerSnapshot:
      type: object
      description: The stored state that a stop replaced. A phone can have missed it between two pulls.
      required: [startedAt, accumulatedSeconds, date, updatedAt]
      properties:
        startedAt: { type: string, format: date-time, nullable: true }
        accumulatedSeconds: { type: integer }
        date: { type: string }
        updatedAt: { type: string, format: date-time }
    TimerMutation:
      type: object
      required: [mutationId, baseVersion, timer]
      properties:
        mutationId: { type: string, format: uuid }
        baseVersion: { type: integer, format: int64 }
        timer: { $ref: '#/components/schemas/TimerInput' }
    TimerSync:
      type: object
      required: [syncEpoch, mutations]
      properties:
        syncEpoch: { type: string }
        updatedSince: { type: string, maxLength: 512 }
        mutations:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/TimerMutation' }
    TimerMutationResult:
      allOf:
        - $ref: '#/components/schemas/MutationResult'
        - type: object
          properties:
            timer: { $ref: '#/components/schemas/Timer' }
    TimerSyncResults:
      type: object
      required: [results, timers, cursor, hasMore]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/TimerMutationResult' } }
        timers: { type: array, items: { $ref: '#/components/schemas/Timer' } }
        cursor: { type: string }
        hasMore: { type: boolean }

    ActivityEvent:
      type: object
      required: [id, type, at]
      properties:
        id: { type: string, format: uuid }
        type:
          type: string
          pattern: '^[a-z_]{1,40}$'
          description: An event name. The pattern excludes free text.
        at: { type: string, format: date-time }
    ActivityBatch:
      type: object
      required: [events]
      properties:
        events:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/ActivityEvent' }

    ClientUpsert:
      type: object
      additionalProperties: false
      required: [number]
      properties:
        number: { type: string }
        name: { type: string, description: Required for a new client. }
        open: { type: boolean }
    MatterUpsert:
      type: object
      additionalProperties: false
      required: [clientNumber, number]
      properties:
        clientNumber: { type: string }
        clientName: { type: string, description: Creates or renames the client. }
        number: { type: string }
        name: { type: string, description: Required for a new matter. }
        open: { type: boolean }
        billable: { type: boolean }
        allowedTaskCodes:
          type: array
          description: Codes of existing tasks. An empty array allows every task.
          items: { type: string }
    LabelledCodeUpsert:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string }
        label: { type: string, description: Required for a new code. }
        open: { type: boolean }
    ExpenseCodeUpsert:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string }
        label: { type: string, description: Required for a new code. }
        open: { type: boolean }
        unitRate: { type: string, description: An empty string removes the rate. }
        requiresQuantity: { type: boolean }
    UpsertResult:
      type: object
      required: [createdCount, updatedCount, unchangedCount]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }

    ExportBatch:
      type: object
      required:
        [number, createdAt, createdBy, entryCount, reversalCount, minutes, hours, amount, currency]
      properties:
        number: { type: integer, description: Counts from 1 within the firm and has no gaps. }
        createdAt: { type: string, format: date-time }
        createdBy: { type: string }
        entryCount: { type: integer }
        reversalCount: { type: integer }
        minutes: { type: integer, description: The sum of the rows' `minutes`. }
        hours: { type: string, description: Derived from `minutes`. }
        amount:
          { type: string, description: A control total of the rows' `amount` in all currencies. }
        currency: { type: string, description: The firm's currency when the batch was created. }
        amountByCurrency:
          type: object
          description: The net amount in `currency`, and in each earlier currency that a reversal has.
          additionalProperties: { type: string }
    ExportBatchPage:
      type: object
      required: [batches, hasMore]
      properties:
        batches: { type: array, items: { $ref: '#/components/schemas/ExportBatch' } }
        hasMore: { type: boolean }
    ReleaseKey:
      type: object
      description: Identifies one release. A correction keeps `entryId` and has the next `releaseNumber`.
      required: [timekeeperId, entryId, releaseNumber]
      properties:
        timekeeperId: { type: string, format: uuid }
        entryId: { type: string, format: uuid }
        releaseNumber: { type: integer, minimum: 1, maximum: 2147483647 }
    ExportRow:
      description: |
        A release as it was when its batch was created. A `reversal` repeats an earlier row with
        `minutes`, `hours`, `quantity` and `amount` negated. Properties of the other kind are null.
      allOf:
        - $ref: '#/components/schemas/ReleaseKey'
        - type: object
          required:
            - lineNumber
            - rowType
            - kind
            - date
            - releasedAt
            - timekeeperName
            - timekeeperEmail
            - clientNumber
            - clientName
            - matterNumber
            - matterName
            - taskCode
            - taskLabel
            - activityCode
            - activityLabel
            - expenseCode
            - expenseLabel
            - billable
            - narrative
            - udf
            - minutes
            - hours
            - quantity
            - unitRate
            - amount
            - currency
            - rejectReason
          properties:
            lineNumber: { type: integer }
            rowType: { type: string, enum: [entry, reversal] }
            kind: { type: string, enum: [time, expense] }
            date: { type: string, example: '2027-01-22' }
            releasedAt: { type: string, format: date-time }
            timekeeperName: { type: string }
            timekeeperEmail: { type: string }
            clientNumber: { type: string }
            clientName: { type: string }
            matterNumber: { type: string }
            matterName: { type: string }
            taskCode: { type: string, nullable: true }
            taskLabel: { type: string, nullable: true }
            activityCode: { type: string, nullable: true }
            activityLabel: { type: string, nullable: true }
            expenseCode: { type: string, nullable: true }
            expenseLabel: { type: string, nullable: true }
            billable: { type: boolean, description: An expense has the value of its matter. }
            narrative: { type: string, description: Also the description of an expense. }
            udf: { type: object, additionalProperties: { type: string } }
            minutes: { type: integer, nullable: true }
            hours: { type: string, nullable: true, description: Derived from `minutes`. }
            quantity: { type: string, nullable: true }
            unitRate: { type: string, nullable: true }
            amount: { type: string, nullable: true }
            currency: { type: string, nullable: true }
            rejectReason: { type: string, nullable: true, description: Set in a reversal. }
    ExportRowPage:
      type: object
      required: [rows, hasMore]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ExportRow' } }
        hasMore: { type: boolean }
    Rejection:
      type: object
      required: [reason, releases]
      properties:
        reason: { type: string, minLength: 1, maxLength: 500, description: Shown on the phone. }
        releases:
          type: array
          minItems: 1
          maxItems: 1000
          items: { $ref: '#/components/schemas/ReleaseKey' }
    RejectionResult:
      type: object
      required: [rejected, ignored]
      properties:
        rejected: { type: array, items: { $ref: '#/components/schemas/ReleaseKey' } }
        ignored:
          type: array
          description: Releases that are unknown to the firm or were already rejected.
          items: { $ref: '#/components/schemas/ReleaseKey' }
