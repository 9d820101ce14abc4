openapi: 3.0.3
info:
  title: Pitchlight API
  version: 1.0.0
  description: |
    A resource is returned bare. A list is `{ items, nextCursor }` with keyset pagination.
    An error is RFC 9457 problem details with a stable `code`.
    Calendar dates are in Asia/Seoul. `maxLength` counts Unicode code points.
servers:
  - url: /

paths:
  /health:
    get:
      operationId: getHealth
      tags: [System]
      summary: Report whether the database responds
      security: []
      responses:
        '200':
          description: The database responds.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }

  /support-contact:
    get:
      operationId: getSupportContact
      tags: [System]
      summary: Get the operator's support contact
      security: []
      responses:
        '200':
          description: The contact. `email` is null when the operator has set none.
          content:
            application/json:
              schema:
                type: object
                required: [email]
                properties:
                  email: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /auth/settings:
    get:
      operationId: getAuthorizationSettings
      tags: [Account]
      summary: Get what the app needs to start the OpenID Connect code flow
      security: []
      responses:
        '200':
          description: The identity provider's settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthorizationSettings' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/session:
    post:
      operationId: createSession
      tags: [Account]
      summary: Redeem an authorization code for a session token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuthorizationResult' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSession
      tags: [Account]
      summary: Revoke the session token, its push token and its sockets
      security: [{ member: [] }]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [Account]
      summary: Get the signed-in user
      security: [{ member: [] }]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      tags: [Account]
      summary: Change the nickname or notification settings, or accept the community rules
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserChanges' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}:
    get:
      operationId: getCampsite
      tags: [Campsites]
      summary: Get a campsite
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The campsite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campsite' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    member:
      type: http
      scheme: bearer
      description: The token from `POST /auth/session`.
    moderator:
      type: http
      scheme: bearer
      description: The token of a user with the moderator role.

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }

  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Id:
      type: string
      description: A lowercase UUID.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'

    NextCursor:
      type: string
      nullable: true
      description: Null on the last page.

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: A key of the catalogue in `src/errors.js`. }
        detail: { type: string }
        retryAfterSeconds: { type: integer }

    AuthorizationSettings:
      type: object
      required: [authorizationEndpoint, clientId]
      properties:
        authorizationEndpoint: { type: string }
        clientId: { type: string }

    AuthorizationResult:
      type: object
      additionalProperties: false
      required: [code, codeVerifier, redirectUri, nonce]
      properties:
        code: { type: string, minLength: 1, maxLength: 4096 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
        redirectUri: { type: string, format: uri, maxLength: 500 }
        nonce: { type: string, minLength: 1, maxLength: 200 }
        issuer: { type: string, maxLength: 500, description: The redirect's `iss` parameter. }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          nickname,
          role,
          hasAcceptedRules,
          isSuspended,
          vacancyAlertsOn,
          openingAlertsOn,
          nightAlertsOn,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string, nullable: true, description: Null until the user chooses one. }
        role: { type: string, enum: [member, moderator] }
        hasAcceptedRules: { type: boolean }
        isSuspended: { type: boolean }
        vacancyAlertsOn: { type: boolean }
        openingAlertsOn: { type: boolean }
        nightAlertsOn: { type: boolean }
        createdAt: { type: string, format: date-time }

    UserChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        nickname: { type: string, minLength: 2, maxLength: 20 }
        hasAcceptedRules: { type: boolean, enum: [true] }
        vacancyAlertsOn: { type: boolean }
        openingAlertsOn: { type: boolean }
        nightAlertsOn: { type: boolean }

    Author:
      type: object
      nullable: true
      description: Null when the account is deleted.
      additionalProperties: false
      required: [id, nickname]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string }

    Region:
      type: string
      description: '`jeonnam` includes Gwangju.'
      enum:
        [
          seoul,
          gyeonggi,
          incheon,
          gangwon,
          chungbuk,
          chungnam,
          daejeon,
          sejong,
          jeonbuk,
          jeonnam,
          gyeongbuk,
          gyeongnam,
          daegu,
          ulsan,
          busan,
          jeju,
        ]

    LocationType:
      type: string
      enum: [mountain, valley, beach, lake, forest, island, city, river]

    FloorType:
      type: string
      enum: [grass, gravel, deck, sand, soil]

    Amenity:
      type: string
      enum: [power, toilet, shower, sink, store, pets, wifi]

    SocialLink:
      type: object
      additionalProperties: false
      required: [kind, url, title]
      properties:
        kind: { type: string, enum: [video, review] }
        url: { type: string, maxLength: 2000 }
        title: { type: string, minLength: 1, maxLength: 120 }

    CampsiteSummary:
      type: object
      required:
        [
          id,
          name,
          region,
          district,
          romanizedDistrict,
          lat,
          lng,
          locationTypes,
          floorTypes,
          amenities,
          isOutdoor,
          isClosed,
          photos,
          reservationUrl,
          reservationOpensAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        region: { $ref: '#/components/schemas/Region' }
        district: { type: string, description: The city or county in Korean. Can be empty. }
        romanizedDistrict: { type: string }
        lat: { type: number }
        lng: { type: number }
        locationTypes: { type: array, items: { $ref: '#/components/schemas/LocationType' } }
        floorTypes: { type: array, items: { $ref: '#/components/schemas/FloorType' } }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        isOutdoor: { type: boolean }
        isClosed: { type: boolean, description: Temporarily closed today. }
        photos:
          type: array
          description: Absolute URLs, or paths on this server.
          items: { type: string }
        reservationUrl: { type: string, nullable: true }
        reservationOpensAt: { type: string, format: date-time, nullable: true }

    Campsite:
      allOf:
        - $ref: '#/components/schemas/CampsiteSummary'
        - type: object
          required: [address, tagline, description, phone, closedUntil, socialLinks, updatedAt]
          properties:
            address: { type: string }
            tagline: { type: string, nullable: true }
            description: { type: string, nullable: true }
            phone: { type: string, nullable: true }
            closedUntil: { type: string, format: date, nullable: true }
            socialLinks: { type: array, items: { $ref: '#/components/schemas/SocialLink' } }
            updatedAt: { type: string, format: date-time }
