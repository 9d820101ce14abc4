paths:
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
          required: [address, tagline, description, phone, closedUntil, socialLinks, updatedAt]
          properties:
            address: { type: string }
            tagline: { type: string, nullable: true }
            description: { type: string, nullable: true }
            phone: { type: string, nullable: true }
            closedUntil: { type: string, format: date, nullable: true }
            socialLinks: { type: array, items: { $ref: '#/components/schemas/SocialLink' } }
            updatedAt: { type: string, format: date-time }
