paths:
  /moderation/campsites:
    post:
      operationId: createCampsite
      tags: [Moderation]
      summary: Create a campsite
      security: [{ moderator: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCampsite' }
      responses:
        '201':
          description: The campsite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campsite' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/campsites/{id}:
    patch:
      operationId: editCampsite
      tags: [Moderation]
      summary: Change fields of a campsite
      description: Later imports keep the given fields and update the others.
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CampsiteChanges' }
      responses:
        '200':
          description: The updated campsite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campsite' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CampsiteChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        region: { $ref: '#/components/schemas/Region' }
        district: { type: string, maxLength: 20 }
        address: { type: string, maxLength: 200 }
        lat: { type: number, minimum: 33, maximum: 39 }
        lng: { type: number, minimum: 124, maximum: 132 }
        locationTypes:
          type: array
          maxItems: 8
          uniqueItems: true
          items: { $ref: '#/components/schemas/LocationType' }
        floorTypes:
          type: array
          maxItems: 5
          uniqueItems: true
          items: { $ref: '#/components/schemas/FloorType' }
        amenities:
          type: array
          maxItems: 7
          uniqueItems: true
          items: { $ref: '#/components/schemas/Amenity' }
        isOutdoor: { type: boolean }
        tagline: { type: string, nullable: true, maxLength: 200 }
        description: { type: string, nullable: true, maxLength: 5000 }
        phone: { type: string, nullable: true, maxLength: 40 }
        isClosed: { type: boolean }
        closedUntil: { type: string, format: date, pattern: '^2\d{3}-', nullable: true }
        reservationUrl: { type: string, nullable: true, maxLength: 2000 }
        reservationOpensAt:
          { type: string, format: date-time, pattern: '^2\d{3}-', maxLength: 40, nullable: true }
        photos:
          type: array
          description: Web URLs, and the `url` of the campsite's photos or the moderator's uploads.
          maxItems: 10
          uniqueItems: true
          items: { type: string, maxLength: 2000 }
        socialLinks:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/SocialLink' }

    NewCampsite:
      type: object
      additionalProperties: false
      required: [fields]
      properties:
        id:
          description: Chosen by the client, so that a repeated request updates the same campsite.
          allOf:
            - $ref: '#/components/schemas/Id'
        fields:
          allOf:
            - $ref: '#/components/schemas/CampsiteChanges'
          required: [name, region, address, lat, lng]
