// Generated from server/openapi.json by `npm run api:generate`. Do not edit.

export interface paths {
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Orders */
        get: operations["orders_list_orders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/location": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload Pings
         * @description Store the batch's valid pings. A repeated ping is stored once.
         */
        post: operations["locations_upload_pings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Submit Op
         * @description Apply one queued change. Repeating an applied op succeeds and changes nothing.
         */
        post: operations["ops_submit_op"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["auth_sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Renew Session */
        post: operations["auth_renew_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["auth_sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shift": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Shift
         * @description A request with an older `changedAt` than the stored one turns nothing on.
         */
        put: operations["shift_put_shift"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload Media
         * @description Store a JPEG or PNG for a later photo or signature op.
         */
        post: operations["media_upload_media"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{remote_key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Media */
        get: operations["media_download_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/email-pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Email
         * @description Queue an email to the customer with the order's PDF.
         */
        post: operations["messages_request_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/sms-on-my-way": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Sms
         * @description Queue the "on our way" text with the order's tracking link.
         */
        post: operations["messages_request_sms"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/t/{tracking_token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Tracking Page
         * @description Render the customer's page. The token is its only credential.
         */
        get: operations["tracking_get_tracking_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/drivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Drivers */
        get: operations["dispatch_list_drivers"];
        put?: never;
        /** Upsert Driver */
        post: operations["dispatch_upsert_driver"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Orders */
        get: operations["dispatch_list_orders"];
        put?: never;
        /** Upsert Orders */
        post: operations["dispatch_upsert_orders"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/orders/{order_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Order */
        get: operations["dispatch_get_order"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/orders/{order_id}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reopen Order */
        post: operations["dispatch_reopen_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/drivers/{driver_id}/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Route */
        get: operations["dispatch_get_route"];
        /** Replace Route */
        put: operations["dispatch_replace_route"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/orders/{order_id}/assignment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Assignment */
        put: operations["dispatch_set_assignment"];
        post?: never;
        /** Delete Assignment */
        delete: operations["dispatch_delete_assignment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/media/{remote_key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Media */
        get: operations["dispatch_download_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/orders/{order_id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Order Pdf
         * @description Return the PDF that the customer would receive by email.
         */
        get: operations["dispatch_get_order_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dispatch/drivers/{driver_id}/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Location History
         * @description List the driver's pings in an inclusive range of at most 24 hours, oldest first.
         */
        get: operations["dispatch_get_location_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Succeed if the database is reachable and has been migrated.
         */
        get: operations["health_check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AddressRequest */
        AddressRequest: {
            /** Line1 */
            line1: string;
            /** Line2 */
            line2?: string | null;
            /** City */
            city?: string | null;
            /** Region */
            region?: string | null;
            /** Postalcode */
            postalCode?: string | null;
            /** Country */
            country?: string | null;
            /** Lat */
            lat?: number | string | null;
            /** Lng */
            lng?: number | string | null;
        };
        /** AddressResponse */
        AddressResponse: {
            /** Line1 */
            line1: string;
            /** Line2 */
            line2: string | null;
            /** City */
            city: string | null;
            /** Region */
            region: string | null;
            /** Postalcode */
            postalCode: string | null;
            /** Country */
            country: string | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
        };
        /** AssignmentRequest */
        AssignmentRequest: {
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /**
             * Sequence
             * @description Defaults to the end of the route.
             */
            sequence?: number | null;
        };
        /** Body_media_upload_media */
        Body_media_upload_media: {
            /** File */
            file: string;
        };
        /** ClockEventResponse */
        ClockEventResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            type: components["schemas"]["ClockEventType"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            source: components["schemas"]["ClockEventSource"];
            /** Clockinid */
            clockInId: string | null;
        };
        /**
         * ClockEventSource
         * @enum {string}
         */
        ClockEventSource: "Manual" | "Signature";
        /**
         * ClockEventType
         * @enum {string}
         */
        ClockEventType: "In" | "Out";
        /** ClockOp */
        ClockOp: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the record that it creates.
             */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "clock";
            payload: components["schemas"]["ClockPayload"];
        };
        /** ClockPayload */
        ClockPayload: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            type: components["schemas"]["ClockEventType"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            source: components["schemas"]["ClockEventSource"];
            /**
             * Clockinid
             * @description On an Out, the id of its In.
             */
            clockInId?: string | null;
        };
        /** DriverListResponse */
        DriverListResponse: {
            /** Drivers */
            drivers: components["schemas"]["DriverResponse"][];
        };
        /** DriverRequest */
        DriverRequest: {
            /** Username */
            username: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /**
             * Active
             * @description If omitted: true for a new driver, otherwise unchanged.
             */
            active?: boolean | null;
            /** Password */
            password?: string | null;
            /** Passwordhash */
            passwordHash?: string | null;
        };
        /** DriverResponse */
        DriverResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Username */
            username: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Active */
            active: boolean;
            shift: components["schemas"]["DriverShiftResponse"];
            lastLocation: components["schemas"]["LocationResponse"] | null;
        };
        /** DriverShiftResponse */
        DriverShiftResponse: {
            /** Onclock */
            onClock: boolean;
            /** Sharing */
            sharing: boolean;
            /** Changedat */
            changedAt: string | null;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Secondsremaining */
            secondsRemaining?: number;
        };
        /** LineItemRequest */
        LineItemRequest: {
            /** Sku */
            sku?: string | null;
            /** Name */
            name: string;
            /** Qty */
            qty: number;
            /** Unitpricecents */
            unitPriceCents: number;
            /** Linetotalcents */
            lineTotalCents: number;
        };
        /** LineItemResponse */
        LineItemResponse: {
            /** Sku */
            sku: string | null;
            /** Name */
            name: string;
            /** Qty */
            qty: number;
            /** Unitpricecents */
            unitPriceCents: number;
            /** Linetotalcents */
            lineTotalCents: number;
        };
        /** LocationRequest */
        LocationRequest: {
            /** Pings */
            pings: components["schemas"]["PingRequest"][];
        };
        /** LocationResponse */
        LocationResponse: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM: number | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** LoginRequest */
        LoginRequest: {
            /** Usernameoremail */
            usernameOrEmail: string;
            /** Password */
            password: string;
        };
        /** MarkOnTruckOp */
        MarkOnTruckOp: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the record that it creates.
             */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "markOnTruck";
            payload: components["schemas"]["MarkOnTruckPayload"];
        };
        /** MarkOnTruckPayload */
        MarkOnTruckPayload: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** MediaResponse */
        MediaResponse: {
            /** Remotekey */
            remoteKey: string;
        };
        /**
         * MessageChannel
         * @enum {string}
         */
        MessageChannel: "Email" | "Sms";
        /**
         * MessageError
         * @enum {string}
         */
        MessageError: "expired" | "order_finished" | "order_reassigned" | "recipient_rejected" | "gateway_rejected" | "delivery_failed";
        /** MessageOp */
        MessageOp: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the record that it creates.
             */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "message";
            payload: components["schemas"]["MessagePayload"];
        };
        /** MessagePayload */
        MessagePayload: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            channel: components["schemas"]["MessageChannel"];
            /**
             * Requestedat
             * Format: date-time
             */
            requestedAt: string;
        };
        /** MessageRequest */
        MessageRequest: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the queued message.
             */
            id: string;
            /**
             * Requestedat
             * Format: date-time
             */
            requestedAt: string;
        };
        /** MessageResponse */
        MessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            channel: components["schemas"]["MessageChannel"];
            status: components["schemas"]["MessageStatus"];
            /**
             * Requestedat
             * Format: date-time
             */
            requestedAt: string;
            error: components["schemas"]["MessageError"] | null;
        };
        /**
         * MessageStatus
         * @enum {string}
         */
        MessageStatus: "Queued" | "Sent" | "Failed";
        /** NoteOp */
        NoteOp: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the record that it creates.
             */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "note";
            payload: components["schemas"]["NotePayload"];
        };
        /** NotePayload */
        NotePayload: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /** Text */
            text: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** NoteResponse */
        NoteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /** Text */
            text: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** OrderDeltaResponse */
        OrderDeltaResponse: {
            /**
             * Revision
             * @description The `since` of the next request.
             */
            revision: number;
            /**
             * Orderids
             * @description Every order that the driver may read now.
             */
            orderIds: string[];
            /**
             * Orders
             * @description Those that changed after `since`.
             */
            orders: components["schemas"]["OrderResponse"][];
        };
        /** OrderPageResponse */
        OrderPageResponse: {
            /**
             * Revision
             * @description The `since` of the next request.
             */
            revision: number;
            /** Orders */
            orders: components["schemas"]["OrderResponse"][];
            /** Hasmore */
            hasMore: boolean;
        };
        /** OrderRequest */
        OrderRequest: {
            /**
             * Externalid
             * @description Defaults to orderNumber.
             */
            externalId?: string | null;
            /** Ordernumber */
            orderNumber: string;
            /** Customername */
            customerName: string;
            /** Customerphone */
            customerPhone?: string | null;
            /** Customeremail */
            customerEmail?: string | null;
            address: components["schemas"]["AddressRequest"];
            /** Lineitems */
            lineItems: components["schemas"]["LineItemRequest"][];
            /** Subtotal */
            subtotal: number;
            /** Tax */
            tax: number;
            /** Total */
            total: number;
            /** Dispatchnotes */
            dispatchNotes?: string | null;
            /** Status */
            status?: ("Ready" | "OnTruck") | null;
        };
        /** OrderResponse */
        OrderResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Tenantid
             * Format: uuid
             */
            tenantId: string;
            /** Externalid */
            externalId: string;
            /** Assigneddriverid */
            assignedDriverId: string | null;
            /** Ordernumber */
            orderNumber: string;
            /** Sequence */
            sequence: number;
            /**
             * Assignedat
             * @description Among equal sequences, the latest is first.
             */
            assignedAt: string | null;
            status: components["schemas"]["OrderStatus"];
            /** Customername */
            customerName: string;
            /** Customerphone */
            customerPhone: string | null;
            /** Customeremail */
            customerEmail: string | null;
            /** Dialablephone */
            dialablePhone: string | null;
            address: components["schemas"]["AddressResponse"];
            /** Lineitems */
            lineItems: components["schemas"]["LineItemResponse"][];
            /** Subtotal */
            subtotal: number;
            /** Tax */
            tax: number;
            /** Total */
            total: number;
            /** Dispatchnotes */
            dispatchNotes: string | null;
            /** Trackingtoken */
            trackingToken: string;
            /**
             * Reopenedat
             * @description Photos and signatures from before this belong to an earlier attempt.
             */
            reopenedAt: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Revision */
            revision: number;
            /** Timeonsiteseconds */
            timeOnSiteSeconds: number;
            /** Smsavailableat */
            smsAvailableAt: string | null;
            /** Smspreview */
            smsPreview: string;
            /** Notes */
            notes: components["schemas"]["NoteResponse"][];
            /** Photos */
            photos: components["schemas"]["PhotoResponse"][];
            /** Signatures */
            signatures: components["schemas"]["SignatureResponse"][];
            /** Clockevents */
            clockEvents: components["schemas"]["ClockEventResponse"][];
            /** Outcomes */
            outcomes: components["schemas"]["OutcomeResponse"][];
            /** Messages */
            messages: components["schemas"]["MessageResponse"][];
        };
        /**
         * OrderStatus
         * @enum {string}
         */
        OrderStatus: "Ready" | "OnTruck" | "Complete" | "Undeliverable" | "Removed";
        /** OrderUpsertRequest */
        OrderUpsertRequest: {
            /** Orders */
            orders: components["schemas"]["OrderRequest"][];
        };
        /** OrderUpsertResponse */
        OrderUpsertResponse: {
            /** Orders */
            orders: components["schemas"]["OrderUpsertResult"][];
        };
        /** OrderUpsertResult */
        OrderUpsertResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Ordernumber */
            orderNumber: string;
            /** Warnings */
            warnings: components["schemas"]["OrderWarning"][];
        };
        /** OrderWarning */
        OrderWarning: {
            /**
             * Code
             * @enum {string}
             */
            code: "invalid_coordinates" | "invalid_email" | "invalid_phone" | "order_already_final";
            /** Message */
            message: string;
        };
        /** OutcomeOp */
        OutcomeOp: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the record that it creates.
             */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "outcome";
            payload: components["schemas"]["OutcomePayload"];
        };
        /** OutcomePayload */
        OutcomePayload: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            type: components["schemas"]["OutcomeType"];
            reasonCode?: components["schemas"]["ReasonCode"] | null;
            /** Reasontext */
            reasonText?: string | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /**
             * Orderrevision
             * @description The order's revision on the device at the time of the outcome.
             */
            orderRevision?: number | null;
        };
        /** OutcomeResponse */
        OutcomeResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            type: components["schemas"]["OutcomeType"];
            reasonCode: components["schemas"]["ReasonCode"] | null;
            /** Reasontext */
            reasonText: string | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /**
         * OutcomeType
         * @enum {string}
         */
        OutcomeType: "Complete" | "Undeliverable" | "Removed";
        /** PhotoOp */
        PhotoOp: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the record that it creates.
             */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "photo";
            payload: components["schemas"]["PhotoPayload"];
        };
        /** PhotoPayload */
        PhotoPayload: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /** Remotekey */
            remoteKey: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /**
             * Takenat
             * Format: date-time
             */
            takenAt: string;
        };
        /** PhotoResponse */
        PhotoResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /** Remotekey */
            remoteKey: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /**
             * Takenat
             * Format: date-time
             */
            takenAt: string;
        };
        /** PingListResponse */
        PingListResponse: {
            /** Pings */
            pings: components["schemas"]["PingResponse"][];
        };
        /** PingRequest */
        PingRequest: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM?: number | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** PingResponse */
        PingResponse: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM: number | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
        };
        /**
         * ReasonCode
         * @enum {string}
         */
        ReasonCode: "CustomerAbsent" | "WrongAddress" | "Refused" | "AccessBlocked" | "Damaged" | "Other";
        /** RefreshTokenRequest */
        RefreshTokenRequest: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /** RevisionResponse */
        RevisionResponse: {
            /** Revision */
            revision: number;
        };
        /** RouteRequest */
        RouteRequest: {
            /** Orderids */
            orderIds: string[];
            /**
             * Startsequence
             * @description Defaults to 1.
             */
            startSequence?: number | null;
        };
        /** RouteResponse */
        RouteResponse: {
            /** Orderids */
            orderIds: string[];
        };
        /** RouteUpdateResponse */
        RouteUpdateResponse: {
            /** Revision */
            revision: number;
            /** Skippedorderids */
            skippedOrderIds: string[];
        };
        /** SessionResponse */
        SessionResponse: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
            /**
             * Expiresat
             * Format: date-time
             * @description When accessToken expires.
             */
            expiresAt: string;
            user: components["schemas"]["UserResponse"];
            tenant: components["schemas"]["TenantResponse"];
        };
        /** ShiftRequest */
        ShiftRequest: {
            /** Onclock */
            onClock: boolean;
            /** Sharing */
            sharing: boolean;
            /**
             * Changedat
             * Format: date-time
             */
            changedAt: string;
        };
        /** SignatureOp */
        SignatureOp: {
            /**
             * Id
             * Format: uuid
             * @description The idempotency key, and the id of the record that it creates.
             */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "signature";
            payload: components["schemas"]["SignaturePayload"];
        };
        /** SignaturePayload */
        SignaturePayload: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /** Remotekey */
            remoteKey: string;
            /** Signername */
            signerName: string;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
        };
        /** SignatureResponse */
        SignatureResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /** Remotekey */
            remoteKey: string;
            /** Signername */
            signerName: string;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
        };
        /** TenantResponse */
        TenantResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Currency */
            currency: string;
            /** Currencyfractiondigits */
            currencyFractionDigits: number;
            /** Dialablephone */
            dialablePhone: string | null;
            /** Cansendemail */
            canSendEmail: boolean;
            /** Cansendsms */
            canSendSms: boolean;
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Tenantid
             * Format: uuid
             */
            tenantId: string;
            /** Username */
            username: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /**
             * Role
             * @constant
             */
            role: "driver";
            /** Companyphonelabel */
            companyPhoneLabel: string;
        };
        /** PushMessage */
        PushMessage: {
            /**
             * Type
             * @enum {string}
             */
            type: "ready" | "assigned" | "removed" | "routeChanged" | "heartbeat";
            /**
             * Orderid
             * Format: uuid
             */
            orderId?: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    orders_list_orders: {
        parameters: {
            query?: {
                since?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderDeltaResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    locations_upload_pings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LocationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    ops_submit_op: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteOp"] | components["schemas"]["PhotoOp"] | components["schemas"]["SignatureOp"] | components["schemas"]["ClockOp"] | components["schemas"]["OutcomeOp"] | components["schemas"]["MessageOp"] | components["schemas"]["MarkOnTruckOp"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    auth_sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    auth_renew_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    auth_sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    shift_put_shift: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    media_upload_media: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_media_upload_media"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    media_download_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                remote_key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image as uploaded */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                    "image/png": unknown;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    messages_request_email: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    messages_request_sms: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    tracking_get_tracking_page: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tracking_token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_list_drivers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverListResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_upsert_driver: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DriverRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_list_orders: {
        parameters: {
            query?: {
                since?: number;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderPageResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_upsert_orders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderUpsertRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderUpsertResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_get_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_reopen_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_get_route: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                driver_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_replace_route: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                driver_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RouteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteUpdateResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_set_assignment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssignmentRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_delete_assignment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_download_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                remote_key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image as uploaded */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                    "image/png": unknown;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_get_order_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": unknown;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispatch_get_location_history: {
        parameters: {
            query: {
                from: string;
                to: string;
            };
            header?: never;
            path: {
                driver_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PingListResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    health_check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request can be retried */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
