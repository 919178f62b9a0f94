openapi: 3.0.3
info:
  title: Quillon endpoints
  version: '1'
  description: >-
    The one HTTPS endpoint set that the app contacts. Requests carry no cookie, account or device
    identifier. The app ignores fields that are not listed here. See also endpoints.md.
servers:
  - url: '{apiUrl}'
    variables:
      apiUrl: { default: 'https://api.example.com', description: The build's QUILLON_API_URL. }
security: []

paths:
  /v1/hash:
    post:
      operationId: lookUpHash
      summary: Look up a file or APK by its SHA-256
      description: After an error or a timeout, the scan uses local definitions only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [sha256]
              properties:
                sha256: { $ref: '#/components/schemas/Sha256' }
      responses:
        '200':
          description: The verdict. A hash that the server has never seen is `unknown`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HashReputation' }
        '400': { $ref: '#/components/responses/BadRequest' }

  /v1/url:
    post:
      operationId: lookUpUrl
      summary: Look up a URL
      description: >-
        The app waits 2 s. The Wi-Fi scan sends each public gateway, DNS server and proxy as
        `http://<host>/`, where the host can be an IPv4 address or a bracketed IPv6 address.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [url]
              properties:
                url: { type: string, example: 'https://example.com/page' }
      responses:
        '200':
          description: The verdict.
          content:
            application/json:
              schema:
                type: object
                required: [url, verdict]
                properties:
                  url: { type: string }
                  verdict: { $ref: '#/components/schemas/Verdict' }
        '400': { $ref: '#/components/responses/BadRequest' }

  /v1/definitions:
    get:
      operationId: getDefinitionsManifest
      summary: Get the signed manifest of the newest definitions file
      description: A static file written by `npm run definitions:sign`. Its Content-Type is ignored.
      responses:
        '200':
          description: The manifest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DefinitionsManifest' }
        '404': { description: No update is published. }

  /v1/definitions-{version}.db:
    get:
      operationId: getDefinitionsFile
      summary: Get the definitions file that the manifest names
      description: A static file. The app follows no redirect.
      parameters:
        - { name: version, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: A SQLite file with the manifest's `sizeBytes` and `sha256`.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }

  /v1/no-content:
    get:
      operationId: probePortal
      summary: Detect a captive portal
      description: The app counts any other status as a portal, and follows no redirect.
      responses:
        '204': { $ref: '#/components/responses/Empty' }

  /v1/speed/ping:
    get:
      operationId: sendPing
      summary: Measure one round trip
      description: The app sends five in sequence over one keep-alive connection.
      responses:
        '204': { $ref: '#/components/responses/Empty' }

  /v1/speed/download:
    get:
      operationId: downloadBytes
      summary: Download random bytes
      description: >-
        The app repeats this for 10 s on four keep-alive HTTP/1.1 connections. Do not compress,
        cache, redirect or throttle it.
      parameters:
        - name: bytes
          in: query
          required: true
          schema: { type: integer, minimum: 1, maximum: 25000000 }
      responses:
        '200':
          description: Exactly `bytes` incompressible bytes. Any other length fails the test.
          headers:
            Cache-Control: { $ref: '#/components/headers/NoStore' }
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '400': { $ref: '#/components/responses/BadRequest' }

  /v1/speed/upload:
    post:
      operationId: uploadBytes
      summary: Upload random bytes
      description: >-
        The app repeats this for 10 s on four connections. Discard the body, and reply only after
        its last byte, because the app counts the bytes when the reply arrives.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary, minLength: 1, maxLength: 25000000 }
      responses:
        '204': { description: The whole body was received. }
        '400': { $ref: '#/components/responses/BadRequest' }

  /v1/vpn/regions:
    get:
      operationId: listVpnRegions
      summary: List the VPN regions
      responses:
        '200':
          description: The regions, in display order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VpnRegions' }

  /v1/vpn/sessions:
    post:
      operationId: createVpnSession
      summary: Add the phone's public key to a WireGuard server
      description: >-
        Reply only after the peer has been added. The app repeats a request that got no reply, so
        a `publicKey` that has a live session must return that same session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [region, publicKey]
              properties:
                region:
                  type: string
                  description: The id of a listed region, or `auto` to let the server choose.
                publicKey: { $ref: '#/components/schemas/WireGuardKey' }
      responses:
        '201':
          description: The session. The app refuses it if any field is invalid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VpnSession' }
        '400': { $ref: '#/components/responses/BadRequest' }
        default: { description: 'A refusal, such as 429 or 503. The app does not retry.' }

  /v1/vpn/sessions/{id}:
    delete:
      operationId: deleteVpnSession
      summary: Remove the session's peer and free its addresses
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/VpnSessionId' }
      responses:
        '204': { description: 'The session has ended, now or earlier.' }

components:
  headers:
    NoStore:
      description: Must include `no-store`.
      schema: { type: string, example: 'no-store, no-transform' }

  responses:
    Empty:
      description: An empty reply, sent at once.
      headers:
        Cache-Control: { $ref: '#/components/headers/NoStore' }
    BadRequest:
      description: A parameter or field is missing, malformed or out of range.

  schemas:
    Sha256:
      type: string
      pattern: '^[0-9a-f]{64}$'

    Verdict:
      type: string
      enum: [clean, malicious, pua, unknown]

    HashReputation:
      type: object
      required: [sha256, verdict]
      properties:
        sha256: { $ref: '#/components/schemas/Sha256' }
        verdict: { $ref: '#/components/schemas/Verdict' }
        name: { type: string, nullable: true }
        severity: { type: string, nullable: true, enum: [low, medium, high, null] }
      example:
        sha256: 275a021bbfb6489e54d471899f7db9d1663fc695ec2fe2a2c4538aabf651fd0f
        verdict: malicious
        name: EICAR-Test-File
        severity: high

    DefinitionsManifest:
      type: object
      required: [version, fileName, sizeBytes, sha256, signature]
      properties:
        version:
          type: string
          pattern: '^\d{4}\.\d\d\.\d\d\.\d{6}$'
          description: The build time in UTC.
        fileName:
          type: string
          pattern: '^\w[\w.-]*$'
          description: A file beside the manifest.
        sizeBytes: { type: integer, minimum: 1 }
        sha256: { $ref: '#/components/schemas/Sha256' }
        signature:
          type: string
          description: Ed25519 over the other fields, in base64. See definitions.md.

    WireGuardKey:
      type: string
      description: A Curve25519 public key in base64.
      pattern: '^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$'

    VpnRegionId:
      type: string
      description: Stable, and never `auto`.
      pattern: '^[\w-]{1,128}$'

    VpnSessionId:
      type: string
      description: Unguessable, because it is the only authorization for DELETE.
      pattern: '^[\w-]{1,128}$'

    VpnRegions:
      type: object
      required: [regions]
      properties:
        regions:
          type: array
          maxItems: 50
          items:
            type: object
            required: [id, names]
            properties:
              id: { $ref: '#/components/schemas/VpnRegionId' }
              names:
                type: object
                description: By language. English is the fallback.
                required: [en]
                properties:
                  en: { type: string, minLength: 1, maxLength: 80 }
                  es: { type: string, minLength: 1, maxLength: 80 }
                  de: { type: string, minLength: 1, maxLength: 80 }
      example:
        regions:
          - id: de-fra
            names: { en: 'Frankfurt, Germany', de: 'Frankfurt, Deutschland' }

    VpnSession:
      type: object
      required: [id, region, serverPublicKey, endpoint, addresses, dnsServers]
      properties:
        id: { $ref: '#/components/schemas/VpnSessionId' }
        region: { $ref: '#/components/schemas/VpnRegionId' }
        serverPublicKey: { $ref: '#/components/schemas/WireGuardKey' }
        endpoint:
          type: string
          description: '`<IPv4>:<port>` or `[<IPv6>]:<port>`. The app refuses a hostname.'
        addresses:
          type: array
          description: The phone's addresses in the tunnel, in CIDR notation.
          minItems: 1
          maxItems: 4
          items: { type: string }
        dnsServers:
          type: array
          description: IP addresses that are reachable through the tunnel.
          minItems: 1
          maxItems: 4
          items: { type: string }
      example:
        id: 3f0c9a52-7d1e-4b86-9c34-5e2a8b7f6d10
        region: de-fra
        serverPublicKey: AQIDBAUGBwgJCgsMDQ4PEBESExQVFhcYGRobHB0eHyA=
        endpoint: '192.0.2.1:51820'
        addresses: ['10.64.0.2/32', 'fd00:64::2/128']
        dnsServers: ['10.64.0.1']
