paths:
  /campsites:
    get:
      operationId: searchCampsites
      tags: [Campsites]
      summary: Search campsites
      security: []
      parameters:
        - name: query
          in: query
          allowReserved: true
          description: |
            Each word must occur in the name, address or region, in Korean or romanized, or in the
            name's initial consonants. Case, spaces and Unicode form are ignored.
          schema: { type: string, maxLength: 100 }
          allowEmptyValue: true
        - name: region
          in: query
          schema: { $ref: '#/components/schemas/Region' }
        - name: locationTypes
          in: query
          description: A campsite must have at least one of them.
          schema: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/LocationType' } }
        - name: floorTypes
          in: query
          description: A campsite must have at least one of them.
          schema: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/FloorType' } }
        - name: amenities
          in: query
          description: A campsite must have all of them.
          schema: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/Amenity' } }
        - name: isOutdoor
          in: query
          schema: { type: boolean }
        - name: lat
          in: query
          description: With `lng`, the position that `distanceKm` is measured from.
          schema: { type: number, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          schema: { type: number, minimum: -180, maximum: 180 }
        - name: sort
          in: query
          description: The default is `nearest` with a position, else `name`.
          schema: { type: string, enum: [nearest, name] }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of matching campsites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CampsitePage' }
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
  schemas:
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
          required:
            [address, tagline, description, phone, closedUntil, socialLinks, isImported, updatedAt]
          properties:
            address: { type: string }
            tagline: { type: string, nullable: true }
            description: { type: string, nullable: true }
            phone: { type: string, nullable: true }
            closedUntil: { type: string, format: date, nullable: true }
            socialLinks: { type: array, items: { $ref: '#/components/schemas/SocialLink' } }
            isImported:
              type: boolean
              description: The record is from GoCamping. Credit the Korea Tourism Organization.
            updatedAt: { type: string, format: date-time }

    CampsiteSearchResult:
      allOf:
        - $ref: '#/components/schemas/CampsiteSummary'
        - type: object
          required: [distanceKm, isImported]
          properties:
            distanceKm: { type: number, nullable: true, description: Null without a position. }
            isImported: { type: boolean }

    CampsitePage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CampsiteSearchResult' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer }
