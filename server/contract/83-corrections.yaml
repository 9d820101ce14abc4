paths:
  /corrections:
    post:
      operationId: createCorrection
      tags: [Corrections]
      summary: Suggest a correction to a campsite
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCorrection' }
      responses:
        '201':
          description: The correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Correction' }
        default: { $ref: '#/components/responses/Problem' }

  /me/corrections:
    get:
      operationId: listOwnCorrections
      tags: [Corrections]
      summary: List the member's corrections, newest first
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of corrections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionPage' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/corrections:
    get:
      operationId: listPendingCorrections
      tags: [Corrections]
      summary: List the pending corrections, oldest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of corrections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionPage' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/corrections/{id}:
    get:
      operationId: getCorrection
      tags: [Corrections]
      summary: Get a correction with the campsite's current values
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Correction' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/corrections/{id}/review:
    post:
      operationId: reviewCorrection
      tags: [Corrections]
      summary: Accept a correction and change the campsite, or reject it
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionReview' }
      responses:
        '204': { description: The outcome is in the member's inbox. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CorrectionField:
      type: string
      enum:
        [
          name,
          description,
          address,
          position,
          phone,
          isOutdoor,
          locationTypes,
          floorTypes,
          amenities,
          reservationUrl,
          reservationOpensAt,
          closure,
          photos,
          socialLinks,
          other,
        ]

    NewCorrection:
      type: object
      additionalProperties: false
      required: [campsiteId, field, text]
      properties:
        clientCorrectionId:
          description: A repeated request with the same id returns the first correction.
          allOf:
            - $ref: '#/components/schemas/Id'
        campsiteId: { $ref: '#/components/schemas/Id' }
        field: { $ref: '#/components/schemas/CorrectionField' }
        text: { type: string, minLength: 1, maxLength: 1000 }
        photoIds:
          type: array
          maxItems: 3
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }

    Correction:
      type: object
      additionalProperties: false
      required:
        [id, campsite, author, field, text, photos, status, reviewNote, reviewedAt, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        campsite: { $ref: '#/components/schemas/Campsite' }
        author: { $ref: '#/components/schemas/Author' }
        field: { $ref: '#/components/schemas/CorrectionField' }
        text: { type: string }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        status: { type: string, enum: [pending, accepted, rejected] }
        reviewNote: { type: string, nullable: true }
        reviewedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }

    CorrectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Correction' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    CorrectionReview:
      type: object
      description: |
        `changes` requires the status `accepted`. Its `photos` may also hold the `url` of the
        correction's photos, which are copied to the campsite.
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [accepted, rejected] }
        changes: { $ref: '#/components/schemas/CampsiteChanges' }
        reviewNote: { type: string, maxLength: 300, description: Shown to the member. }
