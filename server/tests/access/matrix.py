"""Who may perform each operation on the owner's objects. Every other role must be refused."""

RIDERS = {"owner", "member", "non_member"}
ROLES = RIDERS | {"guest", "suspended", "admin"}


def admit(roles, operation_ids):
    return dict.fromkeys(operation_ids.split(), frozenset(roles))


ADMITTED_ROLES = {
    # These do not read the access token.
    **admit(
        ROLES,
        """
        get_health get_auth_methods get_terms get_privacy_notice get_account_status sign_up sign_in
        send_phone_code send_password_reset_code sign_out
        search_models look_up_models get_model list_brands list_listing_brands
        """,
    ),
    # The credential is in the request, and no role replaces it. The matrix sends a wrong one.
    **admit(
        set(),
        """
        sign_in_by_phone reset_password refresh_session
        download_photo download_ride download_account
        """,
    ),
    **admit(
        ROLES - {"suspended"},
        """
        list_posts search_posts get_post get_post_route list_comments
        list_listings get_listing
        """,
    ),
    **admit(
        RIDERS,
        """
        get_me create_account_export_link search_crews get_crew get_share_status
        list_saved_posts create_post create_comment add_reaction remove_reaction save_post
        unsave_post create_crew list_my_crews join_crew list_vehicles create_vehicle list_albums
        list_reminders list_own_listings list_blocks block_rider unblock_rider upload_photo
        list_rides get_active_ride get_statistics list_statistics_routes
        """,
    ),
    **admit({"member", "non_member"}, "create_report leave_crew"),
    **admit(
        {"owner", "member"},
        """
        list_crew_members list_crew_messages mark_crew_messages_read
        list_schedules get_schedule set_attendance
        """,
    ),
    **admit(
        {"owner"},
        """
        update_post delete_post withdraw_post_route delete_comment
        update_crew delete_crew transfer_crew_leadership list_crew_removals remove_crew_member
        allow_rejoining_crew create_schedule update_schedule cancel_schedule
        get_vehicle update_vehicle delete_vehicle list_vehicle_photos add_vehicle_photo
        remove_vehicle_photo set_signature_photo apply_odometer_reading get_running_costs
        list_service_entries save_service_entry delete_service_entry
        list_fuel_entries save_fuel_entry delete_fuel_entry save_reminder delete_reminder
        update_listing delete_listing get_photo
        get_ride save_ride update_ride delete_ride add_ride_points list_ride_points finish_ride
        end_ride crop_ride remove_ride_crop confirm_ride_mileage list_ride_photos add_ride_photo
        remove_ride_photo get_share_preview create_ride_export_link
        """,
    ),
    # These requests attach the owner's photo.
    **admit({"owner"}, "update_profile create_listing"),
    # These act on the caller's own account, and need its password or its phone number.
    **admit({"owner", "member"}, "change_password delete_account"),
    **admit({"non_member"}, "send_deletion_code"),
    **admit(
        {"admin"},
        """
        import_catalog list_reported_content restore_content remove_content
        suspend_user unsuspend_user delete_account_by_email
        """,
    ),
}
