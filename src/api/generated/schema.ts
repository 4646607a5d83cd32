// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Answers 503 while the database is unreachable.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/methods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Auth Methods */
        get: operations["get_auth_methods"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Terms */
        get: operations["get_terms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Privacy Notice */
        get: operations["get_privacy_notice"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["sign_up"];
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
        post: operations["sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/phone/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Phone Code */
        post: operations["send_phone_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/phone/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In By Phone
         * @description A new number without `profile` is refused with `profile_required`; its code stays valid.
         */
        post: operations["sign_in_by_phone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send Password Reset Code
         * @description Answers alike for every address. The mail is sent after the response.
         */
        post: operations["send_password_reset_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reset Password
         * @description Ends the user's other sessions and signs in.
         */
        post: operations["reset_password"];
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
        /** Refresh Session */
        post: operations["refresh_session"];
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
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Me */
        get: operations["get_me"];
        /** Update Profile */
        put: operations["update_profile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Change Password
         * @description Ends the user's other sessions, and with them their sockets.
         */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Account Status
         * @description Needs no token, since deletion revokes them. An unknown id counts as not deleted.
         */
        get: operations["get_account_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Models
         * @description A price bound excludes models without a price, and a price sort puts them last.
         */
        get: operations["search_models"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Look Up Models
         * @description The models of a repeated `id`, in that order. Unknown ids are omitted.
         */
        get: operations["look_up_models"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Model */
        get: operations["get_model"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/brands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Brands
         * @description Every brand, those with the most models first.
         */
        get: operations["list_brands"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/catalog/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import Catalog
         * @description Upsert the models of a CSV body by brand, name and year, or change nothing.
         */
        post: operations["import_catalog"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Posts
         * @description Newest first. With `authorId`, one rider's posts.
         */
        get: operations["list_posts"];
        put?: never;
        /**
         * Create Post
         * @description A repeated `id` updates that post instead of creating a second one.
         */
        post: operations["create_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Posts
         * @description Posts that contain every word, newest first. An empty page can have a `nextCursor`.
         */
        get: operations["search_posts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/saved": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Saved Posts
         * @description Most recently saved first.
         */
        get: operations["list_saved_posts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Post */
        get: operations["get_post"];
        /** Update Post */
        put: operations["update_post"];
        post?: never;
        /** Delete Post */
        delete: operations["delete_post"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Comments
         * @description Newest first.
         */
        get: operations["list_comments"];
        put?: never;
        /**
         * Create Comment
         * @description Idempotent on `id`.
         */
        post: operations["create_comment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Comment */
        delete: operations["delete_comment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}/reactions/{type}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Reaction */
        put: operations["add_reaction"];
        post?: never;
        /** Remove Reaction */
        delete: operations["remove_reaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}/save": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Post */
        put: operations["save_post"];
        post?: never;
        /** Unsave Post */
        delete: operations["unsave_post"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Crews
         * @description Newest first. `q` matches the name, ignoring case and spaces.
         */
        get: operations["search_crews"];
        put?: never;
        /**
         * Create Crew
         * @description Idempotent on `id`.
         */
        post: operations["create_crew"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/crews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List My Crews
         * @description Most recently active first.
         */
        get: operations["list_my_crews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Crew */
        get: operations["get_crew"];
        /** Update Crew */
        put: operations["update_crew"];
        post?: never;
        /** Delete Crew */
        delete: operations["delete_crew"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Join Crew */
        put: operations["join_crew"];
        post?: never;
        /** Leave Crew */
        delete: operations["leave_crew"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Crew Members
         * @description The leader, then the longest-standing members.
         */
        get: operations["list_crew_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/leader": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Transfer Crew Leadership */
        put: operations["transfer_crew_leadership"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/removals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Crew Removals */
        get: operations["list_crew_removals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/removals/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Remove Crew Member
         * @description The rider cannot rejoin until the removal is deleted.
         */
        put: operations["remove_crew_member"];
        post?: never;
        /** Allow Rejoining Crew */
        delete: operations["allow_rejoining_crew"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Crew Messages
         * @description With `afterSeq`, the oldest messages of the range; otherwise the newest.
         */
        get: operations["list_crew_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/read-position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Mark Crew Messages Read
         * @description The position never moves back.
         */
        put: operations["mark_crew_messages_read"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}/schedules": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Schedules
         * @description Nearest to the present first, including cancelled schedules.
         */
        get: operations["list_schedules"];
        put?: never;
        /**
         * Create Schedule
         * @description Idempotent on `id`. Posts a notice to the board.
         */
        post: operations["create_schedule"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedules/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Schedule */
        get: operations["get_schedule"];
        /**
         * Update Schedule
         * @description Posts a notice to the board if anything changed.
         */
        put: operations["update_schedule"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedules/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel Schedule
         * @description Idempotent. Posts a notice to the board.
         */
        post: operations["cancel_schedule"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedules/{id}/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Attendance */
        put: operations["set_attendance"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/rides/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Ride
         * @description GPX 1.1 of the points that remain after the ride's crop.
         */
        get: operations["download_ride"];
        put?: never;
        /** Create Ride Export Link */
        post: operations["create_ride_export_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Account
         * @description A zip of the rider's data as JSON, each ride's points as GPX, and the photos.
         */
        get: operations["download_account"];
        put?: never;
        /** Create Account Export Link */
        post: operations["create_account_export_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Vehicles
         * @description The whole garage, oldest first.
         */
        get: operations["list_vehicles"];
        put?: never;
        /**
         * Create Vehicle
         * @description Idempotent on `id`, and for an Interested vehicle also on `modelId`.
         */
        post: operations["create_vehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Vehicle */
        get: operations["get_vehicle"];
        put?: never;
        post?: never;
        /**
         * Delete Vehicle
         * @description Refused during the vehicle's active ride. Its past rides keep its name.
         */
        delete: operations["delete_vehicle"];
        options?: never;
        head?: never;
        /** Update Vehicle */
        patch: operations["update_vehicle"];
        trace?: never;
    };
    "/vehicles/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Vehicle Photos */
        get: operations["list_vehicle_photos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Add Vehicle Photo
         * @description Appends an uploaded photo unless the album has it, and returns the whole album.
         */
        put: operations["add_vehicle_photo"];
        post?: never;
        /**
         * Remove Vehicle Photo
         * @description Rides and posts that have the photo keep it.
         */
        delete: operations["remove_vehicle_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/signature-photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set Signature Photo
         * @description The photo must be in the vehicle's album.
         */
        put: operations["set_signature_photo"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/service-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Service Entries */
        get: operations["list_service_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/service-entries/{recordId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Service Entry */
        put: operations["save_service_entry"];
        post?: never;
        /** Delete Service Entry */
        delete: operations["delete_service_entry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/fuel-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Fuel Entries */
        get: operations["list_fuel_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/fuel-entries/{recordId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Fuel Entry */
        put: operations["save_fuel_entry"];
        post?: never;
        /** Delete Fuel Entry */
        delete: operations["delete_fuel_entry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/running-costs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Running Costs */
        get: operations["get_running_costs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/odometer-readings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Apply Odometer Reading
         * @description Raises the mileage, and never lowers it. The reading covers the rides before `readAt`.
         */
        post: operations["apply_odometer_reading"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Reminders
         * @description The reminders of the whole garage, which the app keeps for offline use.
         */
        get: operations["list_reminders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/reminders/{recordId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Reminder */
        put: operations["save_reminder"];
        post?: never;
        /** Delete Reminder */
        delete: operations["delete_reminder"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Listings
         * @description A short or empty page can have a `nextCursor`.
         */
        get: operations["list_listings"];
        put?: never;
        /**
         * Create Listing
         * @description A repeated `id` updates that listing instead of creating a second one.
         */
        post: operations["create_listing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/brands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Listing Brands
         * @description The catalogue's brands, then those that only listings name.
         */
        get: operations["list_listing_brands"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/mine": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Own Listings
         * @description Newest first, including those that moderation hides.
         */
        get: operations["list_own_listings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Listing */
        get: operations["get_listing"];
        /**
         * Update Listing
         * @description The listing keeps its position in the newest-first order.
         */
        put: operations["update_listing"];
        post?: never;
        /** Delete Listing */
        delete: operations["delete_listing"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Report
         * @description A rider's first report of the content counts; a repeated one changes nothing.
         */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Blocks
         * @description Most recently blocked first.
         */
        get: operations["list_blocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block Rider */
        put: operations["block_rider"];
        post?: never;
        /** Unblock Rider */
        delete: operations["unblock_rider"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Reported Content
         * @description Content with unreviewed reports, longest waiting first.
         */
        get: operations["list_reported_content"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/content/{type}/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Restore Content
         * @description Makes the content visible and dismisses its reports.
         */
        post: operations["restore_content"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/content/{type}/{id}/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Remove Content
         * @description Leaves the content to its author alone and closes its reports.
         */
        post: operations["remove_content"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/users/{id}/suspension": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Suspend User
         * @description Ends the user's sessions, refuses sign-in and takes their content out of view.
         */
        put: operations["suspend_user"];
        post?: never;
        /** Unsuspend User */
        delete: operations["unsuspend_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload Photo
         * @description Stores a JPEG, PNG or WebP without its metadata. A repeated id returns the stored photo.
         */
        post: operations["upload_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Photo
         * @description Fresh URLs of one of the user's own photos.
         */
        get: operations["get_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}/{size}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Photo
         * @description Needs no access token: use the `url` or `thumbnailUrl` of a photo as it is.
         */
        get: operations["download_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Rides
         * @description Finished rides, newest first.
         */
        get: operations["list_rides"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/active": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Active Ride */
        get: operations["get_active_ride"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Ride */
        get: operations["get_ride"];
        /**
         * Save Ride
         * @description Creates the ride or advances its state. A stale request returns the ride unchanged.
         */
        put: operations["save_ride"];
        post?: never;
        /**
         * Delete Ride
         * @description Also succeeds for a deleted or unused id. Later writes to the id answer 410.
         */
        delete: operations["delete_ride"];
        options?: never;
        head?: never;
        /** Update Ride */
        patch: operations["update_ride"];
        trace?: never;
    };
    "/rides/{id}/points": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Ride Points */
        get: operations["list_ride_points"];
        put?: never;
        /**
         * Add Ride Points
         * @description Batches may repeat, overlap and arrive in any order. A stored seq never changes.
         */
        post: operations["add_ride_points"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/finish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Finish Ride
         * @description Stores the final figures. Send the points in `missingRanges`, then repeat the request.
         */
        post: operations["finish_ride"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End Ride
         * @description Ends a ride that another phone left active. That phone can still complete its upload.
         */
        post: operations["end_ride"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/crop": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Crop Ride
         * @description Replaces any earlier crop, and deletes no point. The range of all points removes the crop.
         */
        put: operations["crop_ride"];
        post?: never;
        /**
         * Remove Ride Crop
         * @description Restores the recorded times and figures. Also succeeds for a ride without a crop.
         */
        delete: operations["remove_ride_crop"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/mileage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Confirm Ride Mileage
         * @description Adds the distance to the vehicle's mileage at most once; `mileageStatus` is the outcome.
         */
        post: operations["confirm_ride_mileage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Ride Photos */
        get: operations["list_ride_photos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Add Ride Photo
         * @description Appends an uploaded photo unless the ride has it, and returns all of the ride's photos.
         */
        put: operations["add_ride_photo"];
        post?: never;
        /**
         * Remove Ride Photo
         * @description Albums and posts that have the photo keep it.
         */
        delete: operations["remove_ride_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/share": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Share Status
         * @description `postId` is also null for an id that is not one of the user's rides.
         */
        get: operations["get_share_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rides/{id}/share/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Share Preview
         * @description The figures and the route that a post of this ride would show.
         */
        get: operations["get_share_preview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Post Route */
        get: operations["get_post_route"];
        put?: never;
        post?: never;
        /**
         * Withdraw Post Route
         * @description Leaves the figures. Also succeeds for the user's post that has no route.
         */
        delete: operations["withdraw_post_route"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Statistics
         * @description Counts the finished rides that started in the period, also those with missing points.
         */
        get: operations["get_statistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics/routes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Statistics Routes
         * @description The thumbnail routes of the period's rides, or of its MAX_STATISTICS_ROUTES longest.
         */
        get: operations["list_statistics_routes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Deletion Code */
        post: operations["send_deletion_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Delete Account
         * @description After a lost response, `GET /accounts/{id}/status` tells whether the account was deleted.
         */
        post: operations["delete_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/account-deletions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Delete Account By Email
         * @description For a rider without the app or their password. Confirm first that they own the address.
         */
        post: operations["delete_account_by_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/albums": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Albums
         * @description The user's vehicles that have photos, oldest first, for the photo picker.
         */
        get: operations["list_albums"];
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
        /**
         * AccidentDeclaration
         * @enum {string}
         */
        AccidentDeclaration: "none" | "repaired";
        /** AccountStatusResponse */
        AccountStatusResponse: {
            /** Isdeleted */
            isDeleted: boolean;
        };
        /** ActiveRideResponse */
        ActiveRideResponse: {
            ride: components["schemas"]["RideResponse"] | null;
        };
        /** AddPointsRequest */
        AddPointsRequest: {
            /** Points */
            points: components["schemas"]["TrackPointRequest"][];
        };
        /** AlbumResponse */
        AlbumResponse: {
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Name */
            name: string;
            catalogModel: components["schemas"]["ModelResponse"] | null;
            /** Photos */
            photos: components["schemas"]["PhotoResponse"][];
        };
        /** AttendanceCounts */
        AttendanceCounts: {
            /**
             * Going
             * @default 0
             */
            going: number;
            /**
             * Maybe
             * @default 0
             */
            maybe: number;
            /**
             * No
             * @default 0
             */
            no: number;
        };
        /** AttendanceRequest */
        AttendanceRequest: {
            status: components["schemas"]["AttendanceStatus"];
        };
        /**
         * AttendanceStatus
         * @enum {string}
         */
        AttendanceStatus: "going" | "maybe" | "no";
        /** AttendeeResponse */
        AttendeeResponse: {
            /**
             * Scheduleid
             * Format: uuid
             */
            scheduleId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            rider: components["schemas"]["AuthorResponse"];
            status: components["schemas"]["AttendanceStatus"];
        };
        /**
         * AuthMethodsResponse
         * @description The optional methods that this server is configured for.
         */
        AuthMethodsResponse: {
            /** Phone */
            phone: boolean;
            /** Passwordreset */
            passwordReset: boolean;
        };
        /**
         * AuthorResponse
         * @description A rider's public identity. Content whose author deleted their account has null instead.
         */
        AuthorResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Nickname */
            nickname: string;
            avatar: components["schemas"]["PhotoResponse"] | null;
        };
        /** BlockResponse */
        BlockResponse: {
            rider: components["schemas"]["AuthorResponse"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** Body_upload_photo */
        Body_upload_photo: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client.
             */
            id: string;
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** BrandListResponse */
        BrandListResponse: {
            /** Items */
            items: components["schemas"]["BrandResponse"][];
        };
        /** BrandResponse */
        BrandResponse: {
            /** Key */
            key: string;
            /** Name */
            name: string;
            /** Nameko */
            nameKo: string | null;
            /** Modelcount */
            modelCount: number;
        };
        /**
         * BucketResponse
         * @description A day of a week or month, a month of a year, or a year of all time.
         */
        BucketResponse: {
            /**
             * Firstday
             * Format: date
             */
            firstDay: string;
            /** Ridecount */
            rideCount: number;
            /** Distancem */
            distanceM: number;
            /** Movingseconds */
            movingSeconds: number;
        };
        /** ChangePasswordRequest */
        ChangePasswordRequest: {
            /** Password */
            password: string;
            /** Newpassword */
            newPassword: string;
        };
        /** CommentResponse */
        CommentResponse: {
            /** @description Only the author receives content that is not visible. */
            moderationState: components["schemas"]["ModerationState"];
            moderationReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Postid
             * Format: uuid
             */
            postId: string;
            /** Authorid */
            authorId: string | null;
            author: components["schemas"]["AuthorResponse"] | null;
            /** Body */
            body: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ContentType
         * @enum {string}
         */
        ContentType: "post" | "comment" | "listing" | "crew_message";
        /** CreateCommentRequest */
        CreateCommentRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Body */
            body: string;
        };
        /** CreateCrewRequest */
        CreateCrewRequest: {
            /** Name */
            name: string;
            region: components["schemas"]["Region"];
            style: components["schemas"]["CrewStyle"];
            /** Description */
            description: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
        };
        /**
         * CreateExportRequest
         * @description timeZone determines the dates in file names. Times inside the files are UTC.
         */
        CreateExportRequest: {
            /**
             * Timezone
             * @description An IANA name, such as Asia/Seoul.
             */
            timeZone: string;
            /**
             * @description Of the link's error page.
             * @default ko
             */
            language?: components["schemas"]["Language"];
        };
        /** CreateListingRequest */
        CreateListingRequest: {
            /** Photoids */
            photoIds: string[];
            /** Modelid */
            modelId?: string | null;
            /** Brand */
            brand?: string | null;
            /** Modeltext */
            modelText?: string | null;
            /**
             * Vehicleid
             * @description Linked only if it is one of the seller's owned vehicles.
             */
            vehicleId?: string | null;
            /** Year */
            year: number;
            /** Mileagekm */
            mileageKm: number;
            /** Pricekrw */
            priceKrw: number;
            region: components["schemas"]["Region"];
            accidentDeclaration: components["schemas"]["AccidentDeclaration"];
            /**
             * Accidenthistory
             * @description Required after a repair.
             * @default
             */
            accidentHistory?: string;
            /**
             * Maintenancenotes
             * @default
             */
            maintenanceNotes?: string;
            /**
             * Description
             * @default
             */
            description?: string;
            /**
             * Includesservicehistory
             * @description Copies the vehicle's service log. Without a vehicle, keeps the earlier copy.
             * @default false
             */
            includesServiceHistory?: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** CreatePostRequest */
        CreatePostRequest: {
            category: components["schemas"]["PostCategory"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Photoids */
            photoIds: string[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Rideid */
            rideId?: string | null;
            /**
             * Showroute
             * @default false
             */
            showRoute?: boolean;
        };
        /** CreateReportRequest */
        CreateReportRequest: {
            contentType: components["schemas"]["ContentType"];
            /**
             * Contentid
             * Format: uuid
             */
            contentId: string;
            reason: components["schemas"]["ReportReason"];
        };
        /** CreateScheduleRequest */
        CreateScheduleRequest: {
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Meetpoint */
            meetPoint: string;
            /** Note */
            note: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
        };
        /**
         * CreateVehicleRequest
         * @description Has either modelId, or manualBrand and manualModel.
         *
         *     With modelId, an omitted category, year or displacementCc is the catalogue model's.
         */
        CreateVehicleRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["VehicleKind"];
            /** Modelid */
            modelId?: string | null;
            /** Manualbrand */
            manualBrand?: string | null;
            /** Manualmodel */
            manualModel?: string | null;
            category?: components["schemas"]["MotorcycleCategory"] | null;
            /** Year */
            year?: number | null;
            /** Displacementcc */
            displacementCc?: number | null;
            /** Mileagekm */
            mileageKm?: number | null;
        };
        /** CrewFields */
        CrewFields: {
            /** Name */
            name: string;
            region: components["schemas"]["Region"];
            style: components["schemas"]["CrewStyle"];
            /** Description */
            description: string;
        };
        /** CrewResponse */
        CrewResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            region: components["schemas"]["Region"];
            style: components["schemas"]["CrewStyle"];
            /** Description */
            description: string;
            /** Membercount */
            memberCount: number;
            /**
             * Leaderid
             * @description Null for a non-member.
             */
            leaderId: string | null;
            membership: components["schemas"]["Membership"];
        };
        /**
         * CrewStyle
         * @enum {string}
         */
        CrewStyle: "touring" | "commute" | "track" | "offroad" | "casual";
        /** CropResponse */
        CropResponse: {
            /** Fromseq */
            fromSeq: number;
            /**
             * Stopseq
             * @description Exclusive.
             */
            stopSeq: number;
        };
        /**
         * CropRideRequest
         * @description The figures are those of the points in [fromSeq, stopSeq), by the app's ride rules.
         */
        CropRideRequest: {
            /** Fromseq */
            fromSeq: number;
            /** Stopseq */
            stopSeq: number;
            /** Distancem */
            distanceM: number;
            /** Movingseconds */
            movingSeconds: number;
            /** Maxspeedkmh */
            maxSpeedKmh: number;
        };
        /**
         * DeleteAccountRequest
         * @description An e-mail account sends `password`, and a phone account `code`.
         */
        DeleteAccountRequest: {
            /** Password */
            password?: string | null;
            /** Code */
            code?: string | null;
            /**
             * Deletesposts
             * @description Delete posts and comments instead of anonymizing.
             */
            deletesPosts: boolean;
        };
        /** DeletionCodeRequest */
        DeletionCodeRequest: {
            /** @default ko */
            language?: components["schemas"]["Language"];
        };
        /** DocumentResponse */
        DocumentResponse: {
            /** Version */
            version: string;
            /** Title */
            title: string;
            /** Sections */
            sections: components["schemas"]["DocumentSection"][];
        };
        /** DocumentSection */
        DocumentSection: {
            /** Heading */
            heading: string;
            /** Body */
            body: string;
        };
        /** EconomyResponse */
        EconomyResponse: {
            /** Distancekm */
            distanceKm: number;
            /** Kmperlitre */
            kmPerLitre: number;
            /** Costperkmkrw */
            costPerKmKrw: number;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fields */
            fields: {
                [key: string]: string;
            };
        };
        /** ExportLinkResponse */
        ExportLinkResponse: {
            /**
             * Url
             * @description Relative to the server's origin. It needs no other credential.
             */
            url: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** FinishRideRequest */
        FinishRideRequest: {
            /**
             * Endedat
             * Format: date-time
             */
            endedAt: string;
            /** Distancem */
            distanceM: number;
            /** Movingseconds */
            movingSeconds: number;
            /** Maxspeedkmh */
            maxSpeedKmh: number;
            /** Pointcount */
            pointCount: number;
        };
        /** FinishRideResponse */
        FinishRideResponse: {
            ride: components["schemas"]["RideDetailResponse"];
            /**
             * Missingranges
             * @description Empty once every point has arrived.
             */
            missingRanges: components["schemas"]["SeqRange"][];
        };
        /** FuelEntryRequest */
        FuelEntryRequest: {
            /**
             * Occurredon
             * Format: date
             */
            occurredOn: string;
            /** Mileagekm */
            mileageKm: number;
            /**
             * Isjumpconfirmed
             * @description Overrides the mileage_jump refusal.
             * @default false
             */
            isJumpConfirmed?: boolean;
            /** Volumeml */
            volumeMl: number;
            /** Costkrw */
            costKrw: number;
            /** Isfulltank */
            isFullTank: boolean;
            /**
             * Hasmissedfill
             * @default false
             */
            hasMissedFill?: boolean;
        };
        /** FuelEntryResponse */
        FuelEntryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurredon
             * Format: date
             */
            occurredOn: string;
            /** Mileagekm */
            mileageKm: number;
            /** Volumeml */
            volumeMl: number;
            /** Costkrw */
            costKrw: number;
            /** Isfulltank */
            isFullTank: boolean;
            /** Hasmissedfill */
            hasMissedFill: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** @description Of the interval between full tanks that this entry ends. */
            economy: components["schemas"]["EconomyResponse"] | null;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** ImportErrorResponse */
        ImportErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fields */
            fields: {
                [key: string]: string;
            };
            /** Issues */
            issues: components["schemas"]["ImportIssue"][];
        };
        /**
         * ImportIssue
         * @description `row` is the spreadsheet's row number; it is null when the whole file is unreadable.
         */
        ImportIssue: {
            /** Row */
            row: number | null;
            /** Column */
            column: string | null;
            /** Cause */
            cause: string;
        };
        /** ImportResponse */
        ImportResponse: {
            /** Dryrun */
            dryRun: boolean;
            /** Createdcount */
            createdCount: number;
            /** Updatedcount */
            updatedCount: number;
            /** Unchangedcount */
            unchangedCount: number;
            /** Ignoredcolumns */
            ignoredColumns: string[];
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "ko";
        /** ListingBrandListResponse */
        ListingBrandListResponse: {
            /** Items */
            items: components["schemas"]["ListingBrandResponse"][];
        };
        /** ListingBrandResponse */
        ListingBrandResponse: {
            /** Key */
            key: string;
            /** Name */
            name: string;
            /** Nameko */
            nameKo: string | null;
        };
        /** ListingResponse */
        ListingResponse: {
            /** @description Only the author receives content that is not visible. */
            moderationState: components["schemas"]["ModerationState"];
            moderationReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Sellerid
             * Format: uuid
             */
            sellerId: string;
            /** Brand */
            brand: string;
            /** Brandko */
            brandKo: string | null;
            /** Modeltext */
            modelText: string;
            /** Year */
            year: number;
            /** Mileagekm */
            mileageKm: number;
            /** Pricekrw */
            priceKrw: number;
            region: components["schemas"]["Region"];
            accidentDeclaration: components["schemas"]["AccidentDeclaration"];
            /** Servicerecordcount */
            serviceRecordCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            seller: components["schemas"]["AuthorResponse"];
            /** Modelid */
            modelId: string | null;
            catalogModel: components["schemas"]["ModelResponse"] | null;
            /**
             * Vehicleid
             * @description Null for everyone but the seller.
             */
            vehicleId: string | null;
            /**
             * Status
             * @description A deleted listing is a 404.
             * @default active
             * @constant
             */
            status: "active";
            /** Photoids */
            photoIds: string[];
            /** Photos */
            photos: components["schemas"]["PhotoResponse"][];
            /** Accidenthistory */
            accidentHistory: string;
            /** Maintenancenotes */
            maintenanceNotes: string;
            /** Description */
            description: string;
            /** Servicerecords */
            serviceRecords: components["schemas"]["ServiceRecord"][];
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * ListingSort
         * @enum {string}
         */
        ListingSort: "newest" | "price_asc" | "price_desc";
        /** ListingSummaryResponse */
        ListingSummaryResponse: {
            /** @description Only the author receives content that is not visible. */
            moderationState: components["schemas"]["ModerationState"];
            moderationReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Sellerid
             * Format: uuid
             */
            sellerId: string;
            /** Brand */
            brand: string;
            /** Brandko */
            brandKo: string | null;
            /** Modeltext */
            modelText: string;
            /** Year */
            year: number;
            /** Mileagekm */
            mileageKm: number;
            /** Pricekrw */
            priceKrw: number;
            region: components["schemas"]["Region"];
            accidentDeclaration: components["schemas"]["AccidentDeclaration"];
            /** Servicerecordcount */
            serviceRecordCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            coverPhoto: components["schemas"]["PhotoResponse"] | null;
            /** Photocount */
            photoCount: number;
        };
        /** MemberListResponse */
        MemberListResponse: {
            /** Items */
            items: components["schemas"]["MemberResponse"][];
        };
        /** MemberResponse */
        MemberResponse: {
            /**
             * Crewid
             * Format: uuid
             */
            crewId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            rider: components["schemas"]["AuthorResponse"];
            /**
             * Role
             * @enum {string}
             */
            role: "leader" | "member";
            /**
             * Joinedat
             * Format: date-time
             */
            joinedAt: string;
        };
        /**
         * Membership
         * @enum {string}
         */
        Membership: "leader" | "member" | "removed" | "none";
        /** MessagePageResponse */
        MessagePageResponse: {
            /**
             * Items
             * @description Oldest first.
             */
            items: components["schemas"]["MessageResponse"][];
            /** Hasmore */
            hasMore: boolean;
            /**
             * Lastseq
             * @description Of the crew's latest message, visible or not.
             */
            lastSeq: number;
        };
        /** MessageResponse */
        MessageResponse: {
            /** @description Only the author receives content that is not visible. */
            moderationState: components["schemas"]["ModerationState"];
            moderationReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Crewid
             * Format: uuid
             */
            crewId: string;
            /** Seq */
            seq: number;
            /** Authorid */
            authorId: string | null;
            author: components["schemas"]["AuthorResponse"] | null;
            /** Text */
            text: string;
            notice: components["schemas"]["ScheduleNotice"] | null;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
        };
        /**
         * MileageStatus
         * @description Whether a ride's distance is in its vehicle's mileage.
         * @enum {string}
         */
        MileageStatus: "available" | "added" | "covered" | "unavailable";
        /** ModelListResponse */
        ModelListResponse: {
            /** Items */
            items: components["schemas"]["ModelResponse"][];
        };
        /** ModelResponse */
        ModelResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Brand */
            brand: string;
            /** Brandko */
            brandKo: string | null;
            /** Brandkey */
            brandKey: string;
            /** Name */
            name: string;
            category: components["schemas"]["MotorcycleCategory"];
            /** Displacementcc */
            displacementCc: number;
            /** Year */
            year: number;
            /** Powerhp */
            powerHp: number | null;
            /** Weightkg */
            weightKg: number | null;
            /** Seatheightmm */
            seatHeightMm: number | null;
            /** Fuell */
            fuelL: number | null;
            /** Refpricekrw */
            refPriceKrw: number | null;
            /** Officialurl */
            officialUrl: string | null;
            /** Retailerurl */
            retailerUrl: string | null;
        };
        /** ModelSearchResponse */
        ModelSearchResponse: {
            /** Items */
            items: components["schemas"]["ModelResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Totalcount */
            totalCount: number;
        };
        /**
         * ModelSort
         * @enum {string}
         */
        ModelSort: "relevance" | "price_asc" | "price_desc" | "displacement_asc" | "displacement_desc" | "newest";
        /**
         * ModerationState
         * @enum {string}
         */
        ModerationState: "visible" | "hidden" | "removed";
        /** MonthlySpending */
        MonthlySpending: {
            /**
             * Month
             * Format: date
             * @description The month's first day.
             */
            month: string;
            /** Fuelkrw */
            fuelKrw: number;
            /** Servicekrw */
            serviceKrw: number;
        };
        /**
         * MotorcycleCategory
         * @description Shared by garage vehicles and catalogue models. The app translates these codes.
         * @enum {string}
         */
        MotorcycleCategory: "naked" | "sport" | "touring" | "adventure" | "cruiser" | "scooter" | "offroad" | "classic";
        /** MyCrewListResponse */
        MyCrewListResponse: {
            /** Items */
            items: components["schemas"]["MyCrewResponse"][];
        };
        /** MyCrewResponse */
        MyCrewResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            region: components["schemas"]["Region"];
            style: components["schemas"]["CrewStyle"];
            /** Description */
            description: string;
            /** Membercount */
            memberCount: number;
            /**
             * Leaderid
             * @description Null for a non-member.
             */
            leaderId: string | null;
            membership: components["schemas"]["Membership"];
            /**
             * Unreadcount
             * @description At most MAX_UNREAD_COUNT.
             */
            unreadCount: number;
            nextSchedule: components["schemas"]["ScheduleResponse"] | null;
        };
        /** NewProfile */
        NewProfile: {
            /** Nickname */
            nickname: string;
            /**
             * Acceptsterms
             * @constant
             */
            acceptsTerms: true;
        };
        /**
         * NoticeKind
         * @enum {string}
         */
        NoticeKind: "created" | "updated" | "cancelled";
        /** OdometerReadingRequest */
        OdometerReadingRequest: {
            /** Mileagekm */
            mileageKm: number;
            /**
             * Readat
             * Format: date-time
             * @description A future time counts as now.
             */
            readAt: string;
        };
        /** OperatorDeletionRequest */
        OperatorDeletionRequest: {
            /** Email */
            email: string;
            /** Deletesposts */
            deletesPosts: boolean;
        };
        /** Page[AlbumResponse] */
        Page_AlbumResponse_: {
            /** Items */
            items: components["schemas"]["AlbumResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BlockResponse] */
        Page_BlockResponse_: {
            /** Items */
            items: components["schemas"]["BlockResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[CommentResponse] */
        Page_CommentResponse_: {
            /** Items */
            items: components["schemas"]["CommentResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[CrewResponse] */
        Page_CrewResponse_: {
            /** Items */
            items: components["schemas"]["CrewResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FuelEntryResponse] */
        Page_FuelEntryResponse_: {
            /** Items */
            items: components["schemas"]["FuelEntryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ListingSummaryResponse] */
        Page_ListingSummaryResponse_: {
            /** Items */
            items: components["schemas"]["ListingSummaryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PostResponse] */
        Page_PostResponse_: {
            /** Items */
            items: components["schemas"]["PostResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[RemovalResponse] */
        Page_RemovalResponse_: {
            /** Items */
            items: components["schemas"]["RemovalResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ReportedContentResponse] */
        Page_ReportedContentResponse_: {
            /** Items */
            items: components["schemas"]["ReportedContentResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[RideResponse] */
        Page_RideResponse_: {
            /** Items */
            items: components["schemas"]["RideResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ScheduleResponse] */
        Page_ScheduleResponse_: {
            /** Items */
            items: components["schemas"]["ScheduleResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ServiceEntryResponse] */
        Page_ServiceEntryResponse_: {
            /** Items */
            items: components["schemas"]["ServiceEntryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PasswordResetCodeRequest */
        PasswordResetCodeRequest: {
            /** Email */
            email: string;
            /** @default ko */
            language?: components["schemas"]["Language"];
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** Newpassword */
            newPassword: string;
        };
        /**
         * Period
         * @enum {string}
         */
        Period: "week" | "month" | "year" | "all";
        /** PhoneCodeRequest */
        PhoneCodeRequest: {
            /** Phonenumber */
            phoneNumber: string;
            /** @default ko */
            language?: components["schemas"]["Language"];
        };
        /** PhoneSignInRequest */
        PhoneSignInRequest: {
            /** Phonenumber */
            phoneNumber: string;
            /** Code */
            code: string;
            profile?: components["schemas"]["NewProfile"] | null;
        };
        /**
         * PhotoResponse
         * @description Its URLs grant access to the files, so return it only to a permitted viewer.
         */
        PhotoResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /**
             * Url
             * @description Relative to the API's address; valid for one to two hours.
             */
            url: string;
            /** Thumbnailurl */
            thumbnailUrl: string;
        };
        /**
         * PhotoSize
         * @enum {string}
         */
        PhotoSize: "full" | "thumbnail";
        /** PointListResponse */
        PointListResponse: {
            /** Items */
            items: components["schemas"]["TrackPointResponse"][];
            /**
             * Nextseq
             * @description The fromSeq of the next page; null on the last.
             */
            nextSeq: number | null;
        };
        /**
         * PostCategory
         * @enum {string}
         */
        PostCategory: "ride" | "advice" | "testride" | "maintenance";
        /** PostResponse */
        PostResponse: {
            /** @description Only the author receives content that is not visible. */
            moderationState: components["schemas"]["ModerationState"];
            moderationReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Authorid */
            authorId: string | null;
            author: components["schemas"]["AuthorResponse"] | null;
            category: components["schemas"]["PostCategory"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Photoids */
            photoIds: string[];
            /** Photos */
            photos: components["schemas"]["PhotoResponse"][];
            /** Showroute */
            showRoute: boolean;
            ride: components["schemas"]["PostRideResponse"] | null;
            reactionCounts: components["schemas"]["ReactionCounts"];
            /** Myreactions */
            myReactions: components["schemas"]["ReactionType"][];
            /** Issaved */
            isSaved: boolean;
            /**
             * Commentcount
             * @description The public comments that the viewer has not blocked.
             */
            commentCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Editedat */
            editedAt: string | null;
        };
        /** PostRideResponse */
        PostRideResponse: {
            /** Distancekm */
            distanceKm: number | null;
            /** Movingminutes */
            movingMinutes: number | null;
            /** Showroute */
            showRoute: boolean;
            /**
             * Thumbnailroute
             * @description Encoded polylines; empty unless showRoute.
             */
            thumbnailRoute: string[];
        };
        /** PostRouteResponse */
        PostRouteResponse: {
            /**
             * Route
             * @description Encoded polylines, precision 5.
             */
            route: string[];
        };
        /**
         * ReactionCounts
         * @description Keyed by ReactionType.
         */
        ReactionCounts: {
            /** Like */
            like: number;
            /** Ride On */
            ride_on: number;
            /** Helpful */
            helpful: number;
        };
        /**
         * ReactionType
         * @enum {string}
         */
        ReactionType: "like" | "ride_on" | "helpful";
        /** ReadPositionRequest */
        ReadPositionRequest: {
            /** Seq */
            seq: number;
        };
        /** RefreshTokenRequest */
        RefreshTokenRequest: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /**
         * Region
         * @description Korea's first-level administrative divisions. The app translates these codes.
         * @enum {string}
         */
        Region: "seoul" | "busan" | "daegu" | "incheon" | "gwangju" | "daejeon" | "ulsan" | "sejong" | "gyeonggi" | "gangwon" | "chungbuk" | "chungnam" | "jeonbuk" | "jeonnam" | "gyeongbuk" | "gyeongnam" | "jeju";
        /** ReminderListResponse */
        ReminderListResponse: {
            /** Items */
            items: components["schemas"]["ReminderResponse"][];
        };
        /** ReminderRequest */
        ReminderRequest: {
            serviceType: components["schemas"]["ServiceType"];
            /**
             * Customname
             * @description Required for the custom type only.
             * @default
             */
            customName?: string;
            /** Intervalmonths */
            intervalMonths?: number | null;
            /** Intervalkm */
            intervalKm?: number | null;
            /**
             * Starton
             * Format: date
             */
            startOn: string;
            /** Startmileagekm */
            startMileageKm: number;
        };
        /** ReminderResponse */
        ReminderResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Customname */
            customName: string;
            /** Intervalkm */
            intervalKm: number | null;
            /** Intervalmonths */
            intervalMonths: number | null;
            /**
             * Starton
             * Format: date
             */
            startOn: string;
            /** Startmileagekm */
            startMileageKm: number;
            /** @description The baseline. While null, startOn and startMileageKm are. */
            lastService: components["schemas"]["ServiceRecord"] | null;
        };
        /** RemovalResponse */
        RemovalResponse: {
            rider: components["schemas"]["AuthorResponse"];
            /**
             * Removedat
             * Format: date-time
             */
            removedAt: string;
        };
        /** RemoveContentRequest */
        RemoveContentRequest: {
            /** @description Shown to the author. */
            reason: components["schemas"]["ReportReason"];
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "spam" | "abuse" | "inappropriate" | "dangerous" | "privacy" | "fraud" | "other";
        /** ReportedContentResponse */
        ReportedContentResponse: {
            /** @description Only the author receives content that is not visible. */
            moderationState: components["schemas"]["ModerationState"];
            moderationReason: components["schemas"]["ReportReason"] | null;
            contentType: components["schemas"]["ContentType"];
            /**
             * Contentid
             * Format: uuid
             */
            contentId: string;
            author: components["schemas"]["AuthorResponse"] | null;
            /** Text */
            text: string;
            /** Photos */
            photos: components["schemas"]["PhotoResponse"][];
            /** Reportcounts */
            reportCounts: {
                [key: string]: number;
            };
            /**
             * Firstreportedat
             * Format: date-time
             */
            firstReportedAt: string;
        };
        /** RideDetailResponse */
        RideDetailResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Vehicleid */
            vehicleId: string | null;
            /** Vehiclename */
            vehicleName: string;
            state: components["schemas"]["RideState"];
            /** Title */
            title: string | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
            /** Distancem */
            distanceM: number;
            /** Movingseconds */
            movingSeconds: number;
            /** Maxspeedkmh */
            maxSpeedKmh: number;
            /** Pointcount */
            pointCount: number | null;
            /** Isuploadcomplete */
            isUploadComplete: boolean;
            mileageStatus: components["schemas"]["MileageStatus"];
            /**
             * Thumbnailroute
             * @description Encoded polylines, precision 5.
             */
            thumbnailRoute: string[];
            /** Photoids */
            photoIds: string[];
            crop: components["schemas"]["CropResponse"] | null;
            /** Story */
            story: string | null;
            /**
             * Route
             * @description Encoded polylines, precision 5, one per segment.
             */
            route: string[];
            /**
             * Speedprofilekmh
             * @description Means over equal intervals, without pauses.
             */
            speedProfileKmh: number[];
            /** Pausecount */
            pauseCount: number;
        };
        /** RideResponse */
        RideResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Vehicleid */
            vehicleId: string | null;
            /** Vehiclename */
            vehicleName: string;
            state: components["schemas"]["RideState"];
            /** Title */
            title: string | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
            /** Distancem */
            distanceM: number;
            /** Movingseconds */
            movingSeconds: number;
            /** Maxspeedkmh */
            maxSpeedKmh: number;
            /** Pointcount */
            pointCount: number | null;
            /** Isuploadcomplete */
            isUploadComplete: boolean;
            mileageStatus: components["schemas"]["MileageStatus"];
            /**
             * Thumbnailroute
             * @description Encoded polylines, precision 5.
             */
            thumbnailRoute: string[];
            /** Photoids */
            photoIds: string[];
        };
        /** RideRouteResponse */
        RideRouteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Thumbnailroute */
            thumbnailRoute: string[];
        };
        /**
         * RideState
         * @enum {string}
         */
        RideState: "recording" | "paused" | "finished";
        /** RunningCostsResponse */
        RunningCostsResponse: {
            economy: components["schemas"]["EconomyResponse"] | null;
            /**
             * Months
             * @description Oldest first, ending with today's month.
             */
            months: components["schemas"]["MonthlySpending"][];
            /** Fuelentrycount */
            fuelEntryCount: number;
            /** Serviceentrycount */
            serviceEntryCount: number;
        };
        /**
         * SaveRideRequest
         * @description The vehicle and startedAt apply on creation only. The figures are those so far.
         */
        SaveRideRequest: {
            /** Vehicleid */
            vehicleId: string | null;
            /** Vehiclename */
            vehicleName: string;
            state: components["schemas"]["RideState"];
            /**
             * Revision
             * @description Grows with each update of an active ride; a lower or equal one is ignored.
             * @default 0
             */
            revision?: number;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt?: string | null;
            /**
             * Distancem
             * @default 0
             */
            distanceM?: number;
            /**
             * Movingseconds
             * @default 0
             */
            movingSeconds?: number;
            /**
             * Maxspeedkmh
             * @default 0
             */
            maxSpeedKmh?: number;
        };
        /** ScheduleDetailResponse */
        ScheduleDetailResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Crewid
             * Format: uuid
             */
            crewId: string;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Meetpoint */
            meetPoint: string;
            /** Note */
            note: string;
            /** Iscancelled */
            isCancelled: boolean;
            /** Ispast */
            isPast: boolean;
            counts: components["schemas"]["AttendanceCounts"];
            myStatus: components["schemas"]["AttendanceStatus"] | null;
            /** Attendees */
            attendees: components["schemas"]["AttendeeResponse"][];
        };
        /** ScheduleFields */
        ScheduleFields: {
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Meetpoint */
            meetPoint: string;
            /** Note */
            note: string;
        };
        /**
         * ScheduleNotice
         * @description The schedule as it was after the change. The app words it in the reader's language.
         */
        ScheduleNotice: {
            kind: components["schemas"]["NoticeKind"];
            /**
             * Scheduleid
             * Format: uuid
             */
            scheduleId: string;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Meetpoint */
            meetPoint: string;
        };
        /** ScheduleResponse */
        ScheduleResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Crewid
             * Format: uuid
             */
            crewId: string;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Meetpoint */
            meetPoint: string;
            /** Note */
            note: string;
            /** Iscancelled */
            isCancelled: boolean;
            /** Ispast */
            isPast: boolean;
            counts: components["schemas"]["AttendanceCounts"];
            myStatus: components["schemas"]["AttendanceStatus"] | null;
        };
        /** SeqRange */
        SeqRange: {
            /** Fromseq */
            fromSeq: number;
            /** Count */
            count: number;
        };
        /** ServiceEntryRequest */
        ServiceEntryRequest: {
            /**
             * Occurredon
             * Format: date
             */
            occurredOn: string;
            /** Mileagekm */
            mileageKm: number;
            /**
             * Isjumpconfirmed
             * @description Overrides the mileage_jump refusal.
             * @default false
             */
            isJumpConfirmed?: boolean;
            serviceType: components["schemas"]["ServiceType"];
            /**
             * Customname
             * @description Required for the custom type only.
             * @default
             */
            customName?: string;
            /** Costkrw */
            costKrw?: number | null;
            /**
             * Note
             * @default
             */
            note?: string;
        };
        /** ServiceEntryResponse */
        ServiceEntryResponse: {
            serviceType: components["schemas"]["ServiceType"];
            /** Customname */
            customName: string;
            /**
             * Occurredon
             * Format: date
             */
            occurredOn: string;
            /** Mileagekm */
            mileageKm: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Costkrw */
            costKrw: number | null;
            /** Note */
            note: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ServiceRecord
         * @description The part of a service entry that a listing may publish.
         */
        ServiceRecord: {
            serviceType: components["schemas"]["ServiceType"];
            /** Customname */
            customName: string;
            /**
             * Occurredon
             * Format: date
             */
            occurredOn: string;
            /** Mileagekm */
            mileageKm: number;
        };
        /**
         * ServiceType
         * @enum {string}
         */
        ServiceType: "engine_oil" | "chain" | "tyres" | "brakes" | "inspection" | "custom";
        /** SessionResponse */
        SessionResponse: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
            user: components["schemas"]["UserResponse"];
        };
        /** SetSignaturePhotoRequest */
        SetSignaturePhotoRequest: {
            /**
             * Photoid
             * Format: uuid
             */
            photoId: string;
        };
        /** SharePreviewResponse */
        SharePreviewResponse: {
            /** Distancekm */
            distanceKm: number | null;
            /** Movingminutes */
            movingMinutes: number | null;
            /**
             * Route
             * @description What showRoute publishes; empty if too little remains.
             */
            route: string[];
        };
        /** ShareStatusResponse */
        ShareStatusResponse: {
            /**
             * Postid
             * @description Null while the ride is private.
             */
            postId: string | null;
            /** Showroute */
            showRoute: boolean;
        };
        /** SignInRequest */
        SignInRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /** Nickname */
            nickname: string;
            /**
             * Acceptsterms
             * @constant
             */
            acceptsTerms: true;
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** StatisticsResponse */
        StatisticsResponse: {
            /**
             * Buckets
             * @description Those with rides, oldest first.
             */
            buckets: components["schemas"]["BucketResponse"][];
            /**
             * Rides
             * @description Of the counted rides: the longest, the newest, and those in rideIds.
             */
            rides: components["schemas"]["RideResponse"][];
            /**
             * Listedafter
             * @description `rides` has every counted ride that started later. Null when it has all.
             */
            listedAfter: string | null;
        };
        /**
         * TrackPointRequest
         * @description An impossible accuracyM, speedMps or altitudeM, such as a speed of -1, is stored as null.
         */
        TrackPointRequest: {
            /** Seq */
            seq: number;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM?: number | null;
            /**
             * T
             * Format: date-time
             */
            t: string;
            /** Segment */
            segment: number;
            /** Speedmps */
            speedMps?: number | null;
            /** Altitudem */
            altitudeM?: number | null;
        };
        /** TrackPointResponse */
        TrackPointResponse: {
            /** Seq */
            seq: number;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM: number | null;
            /**
             * T
             * Format: date-time
             */
            t: string;
            /** Segment */
            segment: number;
            /** Speedmps */
            speedMps: number | null;
            /** Altitudem */
            altitudeM: number | null;
        };
        /** TransferLeadershipRequest */
        TransferLeadershipRequest: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /**
         * UpdateListingRequest
         * @description Has either modelId, or brand and modelText. With modelId, both are the catalogue's.
         */
        UpdateListingRequest: {
            /** Photoids */
            photoIds: string[];
            /** Modelid */
            modelId?: string | null;
            /** Brand */
            brand?: string | null;
            /** Modeltext */
            modelText?: string | null;
            /**
             * Vehicleid
             * @description Linked only if it is one of the seller's owned vehicles.
             */
            vehicleId?: string | null;
            /** Year */
            year: number;
            /** Mileagekm */
            mileageKm: number;
            /** Pricekrw */
            priceKrw: number;
            region: components["schemas"]["Region"];
            accidentDeclaration: components["schemas"]["AccidentDeclaration"];
            /**
             * Accidenthistory
             * @description Required after a repair.
             * @default
             */
            accidentHistory?: string;
            /**
             * Maintenancenotes
             * @default
             */
            maintenanceNotes?: string;
            /**
             * Description
             * @default
             */
            description?: string;
            /**
             * Includesservicehistory
             * @description Copies the vehicle's service log. Without a vehicle, keeps the earlier copy.
             * @default false
             */
            includesServiceHistory?: boolean;
        };
        /** UpdatePostRequest */
        UpdatePostRequest: {
            category: components["schemas"]["PostCategory"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Photoids */
            photoIds: string[];
        };
        /** UpdateProfileRequest */
        UpdateProfileRequest: {
            /** Nickname */
            nickname: string;
            region: components["schemas"]["Region"] | null;
            /** Avatarphotoid */
            avatarPhotoId: string | null;
        };
        /**
         * UpdateRideRequest
         * @description An omitted field is unchanged. Null or blank text clears title and story.
         */
        UpdateRideRequest: {
            /** Title */
            title?: string | null;
            /** Story */
            story?: string | null;
            /** Vehicleid */
            vehicleId?: string | null;
        };
        /**
         * UpdateVehicleRequest
         * @description An omitted field is unchanged. Null clears category, year and displacementCc only.
         */
        UpdateVehicleRequest: {
            /** Kind */
            kind?: "owned" | null;
            /** Manualbrand */
            manualBrand?: string | null;
            /** Manualmodel */
            manualModel?: string | null;
            category?: components["schemas"]["MotorcycleCategory"] | null;
            /** Year */
            year?: number | null;
            /** Displacementcc */
            displacementCc?: number | null;
            /** Mileagekm */
            mileageKm?: number | null;
        };
        /** UploadedPhotoResponse */
        UploadedPhotoResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /**
             * Url
             * @description Relative to the API's address; valid for one to two hours.
             */
            url: string;
            /** Thumbnailurl */
            thumbnailUrl: string;
            /** Storagepath */
            storagePath: string;
        };
        /**
         * UserResponse
         * @description The signed-in user's own account. Never sent to another user.
         */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Nickname */
            nickname: string;
            /** Email */
            email: string | null;
            /** Phonenumber */
            phoneNumber: string | null;
            region: components["schemas"]["Region"] | null;
            avatar: components["schemas"]["PhotoResponse"] | null;
            /** Avatarurl */
            avatarUrl: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * VehicleKind
         * @enum {string}
         */
        VehicleKind: "owned" | "interested";
        /** VehicleListResponse */
        VehicleListResponse: {
            /** Items */
            items: components["schemas"]["VehicleResponse"][];
        };
        /**
         * VehicleResponse
         * @description name, brand and model are the catalogue model's or else the manual ones.
         */
        VehicleResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            kind: components["schemas"]["VehicleKind"];
            /** Name */
            name: string;
            /** Brand */
            brand: string;
            /** Model */
            model: string;
            /** Modelid */
            modelId: string | null;
            catalogModel: components["schemas"]["ModelResponse"] | null;
            /** Manualbrand */
            manualBrand: string | null;
            /** Manualmodel */
            manualModel: string | null;
            category: components["schemas"]["MotorcycleCategory"] | null;
            /** Year */
            year: number | null;
            /** Displacementcc */
            displacementCc: number | null;
            /** Mileagekm */
            mileageKm: number;
            /** Mileagesetat */
            mileageSetAt: string | null;
            /** Ridecount */
            rideCount: number;
            /** Recordeddistancem */
            recordedDistanceM: number;
            /** Longestridem */
            longestRideM: number;
            /** Signaturephotoid */
            signaturePhotoId: string | null;
            signaturePhoto: components["schemas"]["PhotoResponse"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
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
    get_health: {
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
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_auth_methods: {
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
                    "application/json": components["schemas"]["AuthMethodsResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_terms: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"];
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
                    "application/json": components["schemas"]["DocumentResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_privacy_notice: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"];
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
                    "application/json": components["schemas"]["DocumentResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    sign_up: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    send_phone_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhoneCodeRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    sign_in_by_phone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhoneSignInRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    send_password_reset_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetCodeRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    refresh_session: {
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    sign_out: {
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_me: {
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
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateProfileRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_account_status: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["AccountStatusResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    search_models: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
                brand?: string[];
                category?: components["schemas"]["MotorcycleCategory"][];
                minPriceKrw?: number | null;
                maxPriceKrw?: number | null;
                minDisplacementCc?: number | null;
                maxDisplacementCc?: number | null;
                minYear?: number | null;
                maxYear?: number | null;
                sort?: components["schemas"]["ModelSort"];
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
                    "application/json": components["schemas"]["ModelSearchResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    look_up_models: {
        parameters: {
            query: {
                id: string[];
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
                    "application/json": components["schemas"]["ModelListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_model: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["ModelResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_brands: {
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
                    "application/json": components["schemas"]["BrandListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    import_catalog: {
        parameters: {
            query?: {
                dryRun?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "text/csv": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportErrorResponse"] | components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_posts: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                category?: components["schemas"]["PostCategory"] | null;
                authorId?: string | null;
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
                    "application/json": components["schemas"]["Page_PostResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreatePostRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    search_posts: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                text: string;
                category?: components["schemas"]["PostCategory"] | null;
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
                    "application/json": components["schemas"]["Page_PostResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_saved_posts: {
        parameters: {
            query?: {
                cursor?: string | null;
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
                    "application/json": components["schemas"]["Page_PostResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    update_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdatePostRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_comments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["Page_CommentResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_comment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateCommentRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommentResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_comment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    add_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                type: components["schemas"]["ReactionType"];
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    remove_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                type: components["schemas"]["ReactionType"];
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    save_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    unsave_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    search_crews: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
                region?: components["schemas"]["Region"] | null;
                style?: components["schemas"]["CrewStyle"] | null;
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
                    "application/json": components["schemas"]["Page_CrewResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_crew: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateCrewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CrewResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_my_crews: {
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
                    "application/json": components["schemas"]["MyCrewListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_crew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["CrewResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    update_crew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CrewFields"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CrewResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_crew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    join_crew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["CrewResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    leave_crew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_crew_members: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["MemberListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    transfer_crew_leadership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TransferLeadershipRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CrewResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_crew_removals: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["Page_RemovalResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    remove_crew_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    allow_rejoining_crew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_crew_messages: {
        parameters: {
            query?: {
                afterSeq?: number | null;
                beforeSeq?: number | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["MessagePageResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    mark_crew_messages_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadPositionRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_schedules: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                period?: "upcoming" | "past";
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["Page_ScheduleResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateScheduleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["ScheduleDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    update_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScheduleFields"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    cancel_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["ScheduleDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    set_attendance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AttendanceRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    download_ride: {
        parameters: {
            query: {
                token: string;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/gpx+xml": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_ride_export_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateExportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExportLinkResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    download_account: {
        parameters: {
            query: {
                token: string;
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
                    "application/zip": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_account_export_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateExportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExportLinkResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_vehicles: {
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
                    "application/json": components["schemas"]["VehicleListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateVehicleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["VehicleResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    update_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateVehicleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_vehicle_photos: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["PhotoResponse"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    add_vehicle_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photoId: string;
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
                    "application/json": components["schemas"]["PhotoResponse"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    remove_vehicle_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    set_signature_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetSignaturePhotoRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_service_entries: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["Page_ServiceEntryResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    save_service_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                recordId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ServiceEntryRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_service_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                recordId: string;
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_fuel_entries: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["Page_FuelEntryResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    save_fuel_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                recordId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FuelEntryRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_fuel_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                recordId: string;
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_running_costs: {
        parameters: {
            query: {
                /** @description The rider's calendar date. */
                today: string;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["RunningCostsResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    apply_odometer_reading: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OdometerReadingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_reminders: {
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
                    "application/json": components["schemas"]["ReminderListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    save_reminder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                recordId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_reminder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                recordId: string;
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_listings: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
                brand?: string | null;
                region?: components["schemas"]["Region"] | null;
                minPriceKrw?: number | null;
                maxPriceKrw?: number | null;
                sort?: components["schemas"]["ListingSort"];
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
                    "application/json": components["schemas"]["Page_ListingSummaryResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_listing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateListingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_listing_brands: {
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
                    "application/json": components["schemas"]["ListingBrandListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_own_listings: {
        parameters: {
            query?: {
                cursor?: string | null;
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
                    "application/json": components["schemas"]["Page_ListingSummaryResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_listing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["ListingResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    update_listing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateListingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_listing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReportRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_blocks: {
        parameters: {
            query?: {
                cursor?: string | null;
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
                    "application/json": components["schemas"]["Page_BlockResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    block_rider: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    unblock_rider: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_reported_content: {
        parameters: {
            query?: {
                cursor?: string | null;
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
                    "application/json": components["schemas"]["Page_ReportedContentResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    restore_content: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                type: components["schemas"]["ContentType"];
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    remove_content: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                type: components["schemas"]["ContentType"];
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RemoveContentRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    suspend_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    unsuspend_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    upload_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_upload_photo"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedPhotoResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["PhotoResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    download_photo: {
        parameters: {
            query: {
                expires: number;
                signature: string;
            };
            header?: never;
            path: {
                id: string;
                size: components["schemas"]["PhotoSize"];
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
                    "image/jpeg": unknown;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_rides: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                vehicleId?: string | null;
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
                    "application/json": components["schemas"]["Page_RideResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_active_ride: {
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
                    "application/json": components["schemas"]["ActiveRideResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_ride: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["RideDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    save_ride: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaveRideRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RideResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_ride: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    update_ride: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateRideRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RideDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_ride_points: {
        parameters: {
            query?: {
                fromSeq?: number;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["PointListResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    add_ride_points: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddPointsRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    finish_ride: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FinishRideRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinishRideResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    end_ride: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["RideResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    crop_ride: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CropRideRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RideDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    remove_ride_crop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["RideDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    confirm_ride_mileage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["RideDetailResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_ride_photos: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["PhotoResponse"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    add_ride_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photoId: string;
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
                    "application/json": components["schemas"]["PhotoResponse"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    remove_ride_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_share_status: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["ShareStatusResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_share_preview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["SharePreviewResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_post_route: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
                    "application/json": components["schemas"]["PostRouteResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    withdraw_post_route: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    get_statistics: {
        parameters: {
            query: {
                period: components["schemas"]["Period"];
                /** @description Any day of the period. A week starts on Monday. Ignored for `all`. */
                day: string;
                /** @description An IANA name, such as Asia/Seoul. */
                timeZone: string;
                vehicleId?: string | null;
                /** @description Each is in the response's `rides` if, and only if, the buckets count it. */
                rideIds?: string[];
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
                    "application/json": components["schemas"]["StatisticsResponse"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_statistics_routes: {
        parameters: {
            query: {
                period: components["schemas"]["Period"];
                /** @description Any day of the period. A week starts on Monday. Ignored for `all`. */
                day: string;
                /** @description An IANA name, such as Asia/Seoul. */
                timeZone: string;
                vehicleId?: string | null;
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
                    "application/json": components["schemas"]["RideRouteResponse"][];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    send_deletion_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeletionCodeRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    delete_account_by_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OperatorDeletionRequest"];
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
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
    list_albums: {
        parameters: {
            query?: {
                cursor?: string | null;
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
                    "application/json": components["schemas"]["Page_AlbumResponse_"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed; retry later. */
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
