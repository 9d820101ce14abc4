paths:
  /alerts:
    get:
      operationId: listAlerts
      tags: [Alerts]
      summary: List the member's alerts, newest first
      security: [{ member: [] }]
      parameters:
        - name: scope
          in: query
          description: '`current` is active and triggered; `past` is expired and cancelled.'
          schema: { type: string, enum: [current, past], default: current }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAlert
      tags: [Alerts]
      summary: Create an alert, or return the identical one that exists
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAlert' }
      responses:
        '201':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alert' }
        default: { $ref: '#/components/responses/Problem' }

  /alerts/{id}:
    delete:
      operationId: cancelAlert
      tags: [Alerts]
      summary: Cancel an alert and discard its unsent push
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The alert is cancelled or had already ended. }
        default: { $ref: '#/components/responses/Problem' }

  /alert-batches:
    post:
      operationId: createVacancyAlerts
      tags: [Alerts]
      summary: Create a vacancy alert for each check-in date, all or none
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewVacancyAlerts' }
      responses:
        '201':
          description: The alerts, in the order of `checkIns`.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/vacancy-support:
    get:
      operationId: getVacancySupport
      tags: [Alerts]
      summary: Report whether the booking source supports the campsite
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Whether a vacancy alert can be created.
          content:
            application/json:
              schema:
                type: object
                required: [isSupported]
                properties:
                  isSupported: { type: boolean }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/availability:
    get:
      operationId: getAvailabilityCalendar
      tags: [Alerts]
      summary: Get the known availability of every night that an alert can cover
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The calendar, cached for a minute.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailabilityCalendar' }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/booking-feeds:
    get:
      operationId: listBookingFeeds
      tags: [Alerts]
      summary: List a campsite's booking feeds
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The feeds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingFeedList' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: replaceBookingFeeds
      tags: [Alerts]
      summary: Replace a campsite's booking feeds
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingFeedList' }
      responses:
        '200':
          description: The stored feeds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingFeedList' }
        default: { $ref: '#/components/responses/Problem' }

  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [Alerts]
      summary: Assign the device's push token to this session
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204': { description: The token is registered. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePushToken
      tags: [Alerts]
      summary: Remove this session's push token
      security: [{ member: [] }]
      responses:
        '204': { description: The session has no push token. }
        default: { $ref: '#/components/responses/Problem' }

  /inbox:
    get:
      operationId: listInboxItems
      tags: [Inbox]
      summary: List the member's inbox, newest first
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of items.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InboxItem' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }

  /inbox/unread-count:
    get:
      operationId: getUnreadCount
      tags: [Inbox]
      summary: Count the unread inbox items
      security: [{ member: [] }]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount]
                properties:
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }

  /inbox/read:
    put:
      operationId: markInboxRead
      tags: [Inbox]
      summary: Mark every inbox item as read
      security: [{ member: [] }]
      responses:
        '204': { description: No item is unread. }
        default: { $ref: '#/components/responses/Problem' }

  /inbox/{id}/read:
    put:
      operationId: markInboxItemRead
      tags: [Inbox]
      summary: Mark an inbox item as read
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The member has no unread item with this id. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AlertZone:
      type: string
      nullable: true
      minLength: 1
      maxLength: 60
      description: Null matches any single zone.

    NewAlert:
      type: object
      additionalProperties: false
      required: [campsiteId, kind]
      description: A vacancy alert requires `checkIn` and `nights`. An opening alert ignores them.
      properties:
        campsiteId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [vacancy, opening] }
        checkIn: { type: string, format: date, nullable: true }
        nights: { type: integer, minimum: 1, maximum: 7, nullable: true }
        zone: { $ref: '#/components/schemas/AlertZone' }

    NewVacancyAlerts:
      type: object
      additionalProperties: false
      required: [campsiteId, checkIns, nights]
      properties:
        campsiteId: { $ref: '#/components/schemas/Id' }
        checkIns:
          type: array
          minItems: 1
          maxItems: 10
          uniqueItems: true
          items: { type: string, format: date }
        nights: { type: integer, minimum: 1, maximum: 7 }
        zone: { $ref: '#/components/schemas/AlertZone' }

    Alert:
      type: object
      additionalProperties: false
      required:
        [
          id,
          userId,
          campsiteId,
          campsite,
          kind,
          checkIn,
          nights,
          zone,
          status,
          freeCount,
          freeZone,
          lastCheckedAt,
          triggeredAt,
          lastNotifiedAt,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        campsiteId: { $ref: '#/components/schemas/Id' }
        campsite: { $ref: '#/components/schemas/CampsiteSummary' }
        kind: { type: string, enum: [vacancy, opening] }
        checkIn: { type: string, format: date, nullable: true }
        nights: { type: integer, nullable: true }
        zone: { $ref: '#/components/schemas/AlertZone' }
        status: { type: string, enum: [active, triggered, expired, cancelled] }
        freeCount:
          type: integer
          nullable: true
          description: The pitches free for the whole stay at `lastCheckedAt`.
        freeZone: { type: string, nullable: true, description: The zone of those pitches. }
        lastCheckedAt:
          type: string
          format: date-time
          nullable: true
          description: The last check that found the stay free or full.
        triggeredAt: { type: string, format: date-time, nullable: true }
        lastNotifiedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }

    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    AvailabilityCalendar:
      type: object
      additionalProperties: false
      required: [zones, availability, checkedAt, isStale]
      properties:
        zones: { type: array, items: { type: string } }
        availability:
          type: array
          description: Unknown nights are omitted.
          items:
            type: object
            additionalProperties: false
            required: [date, zone, freeCount]
            properties:
              date: { type: string, format: date }
              zone: { type: string }
              freeCount: { type: integer }
        checkedAt: { type: string, format: date-time, nullable: true }
        isStale: { type: boolean, description: The latest request to the source failed. }

    BookingFeed:
      type: object
      additionalProperties: false
      required: [kind, url]
      properties:
        kind: { type: string, enum: [json, icalendar] }
        url: { type: string, minLength: 1, maxLength: 2000 }
        zone:
          type: string
          nullable: true
          maxLength: 60
          description: The zone of an iCalendar feed's pitch. A JSON feed names its own zones.

    BookingFeedList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/BookingFeed' } }

    PushToken:
      type: object
      additionalProperties: false
      required: [token, platform, locale]
      properties:
        token: { type: string, pattern: '^[ -~]+$', maxLength: 1024 }
        platform: { type: string, enum: [ios, android] }
        locale: { type: string, enum: [en, ko] }

    InboxItem:
      type: object
      additionalProperties: false
      required: [id, kind, actor, postId, commentId, details, isRead, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind:
          type: string
          enum: [vacancy, opening_reminder, opening, comment, reply, correction]
        actor: { $ref: '#/components/schemas/Author' }
        campsite: { $ref: '#/components/schemas/CampsiteSummary' }
        postId: { type: string, nullable: true }
        commentId: { type: string, nullable: true }
        details:
          type: object
          description: The properties depend on `kind`.
          properties:
            checkIn: { type: string, format: date }
            nights: { type: integer }
            zone: { type: string }
            freeCount: { type: integer }
            opensAt: { type: string, format: date-time }
            postTitle: { type: string }
            excerpt: { type: string }
            field: { type: string }
            status: { type: string, enum: [accepted, rejected] }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
